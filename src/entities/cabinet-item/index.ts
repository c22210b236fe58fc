export * from './model/cabinetItem'
