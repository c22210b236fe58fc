export { useCabinetView } from './model/useCabinetView'
export { AlertCards } from './ui/AlertCards'
export { FilterBar } from './ui/FilterBar'
export { SwipeableItemRow, type ItemActions } from './ui/SwipeableItemRow'
