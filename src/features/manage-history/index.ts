export { DoseHistory } from './ui/DoseHistory'
export { DoseMonthGrid } from './ui/DoseMonthGrid'
