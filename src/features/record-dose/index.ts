export { recordDose } from './model/recordDose'
export { snoozeDoses } from './model/snoozeDoses'
