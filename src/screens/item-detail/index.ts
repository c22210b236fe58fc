export { ItemDetailScreen } from './ItemDetailScreen'
