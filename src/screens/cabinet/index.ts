export { CabinetScreen } from './CabinetScreen'
