export * from './DeleteDataScreen'
