export { AmountLeftRow, OpeningRow } from './ui/amountRows'
export { ItemEditor } from './ui/ItemEditor'
export { PackCountStepper } from './ui/PackCountStepper'
