export { AddItemFlow } from './ui/AddItemFlow'
