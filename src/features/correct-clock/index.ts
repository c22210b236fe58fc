export { redateFutureChanges } from './model/redateFutureChanges'
