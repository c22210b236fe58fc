export { useAcknowledgedTimeZone } from './model/timeZoneChange'
export { TodayDoses } from './ui/TodayDoses'
