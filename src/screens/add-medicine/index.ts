export { AddMedicineScreen } from './AddMedicineScreen'
