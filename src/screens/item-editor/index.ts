export { ItemEditorScreen } from './ItemEditorScreen'
