export { recordDose } from './model/recordDose'
export { snoozeDoses } from './model/snoozeDoses'
export { DoseGroupCard } from './ui/DoseGroupCard'
export { useDoseEditor } from './ui/useDoseEditor'
