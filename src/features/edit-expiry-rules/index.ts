export * from './ui/AddRuleForm'
export * from './ui/ExpiryRuleList'
export * from './ui/ExpirySettingsRow'
export * from './ui/NotifyTimeField'
