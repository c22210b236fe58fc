export { useItemRemoval } from './ui/useItemRemoval'
