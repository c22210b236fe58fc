export { AmountLeftRow } from './ui/AmountLeftRow'
export { ItemEditor } from './ui/ItemEditor'
export { OpeningRow } from './ui/OpeningRow'
export { PackCountStepper } from './ui/PackCountStepper'
