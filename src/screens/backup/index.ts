export * from './BackupScreen'
