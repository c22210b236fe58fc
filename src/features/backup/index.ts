export * from './ui/ExportCard'
export * from './ui/RestoreCard'
