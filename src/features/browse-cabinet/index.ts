export { useCabinetView } from './model/useCabinetView'
export { AlertCards, type AlertCardsProps } from './ui/AlertCards'
export { FilterChips } from './ui/FilterChips'
export { SwipeableItemRow, type ItemActions } from './ui/SwipeableItemRow'
