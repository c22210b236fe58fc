export * from './appDatabase'
export * from './changes'
export * from './openDatabase'
export * from './table'
