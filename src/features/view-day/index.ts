export { useAcknowledgedTimeZone } from './model/acknowledgedTimeZone'
export { TodayDoses } from './ui/TodayDoses'
