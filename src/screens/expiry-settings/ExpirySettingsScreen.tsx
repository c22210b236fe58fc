import { useTranslation } from 'react-i18next'
import { AddRuleForm, ExpiryRuleList, NotifyTimeField } from '@/features/edit-expiry-rules'
import { ScrollContent, SectionHeader, StackLayout } from '@/shared/ui'

export function ExpirySettingsScreen() {
  const { t } = useTranslation()
  return (
    <StackLayout title={t('settings.expiry.title')}>
      <ScrollContent>
        <NotifyTimeField />
        <SectionHeader title={t('settings.expiry.rulesHeader')} />
        <ExpiryRuleList />
        <SectionHeader title={t('settings.expiry.newRuleHeader')} />
        <AddRuleForm />
      </ScrollContent>
    </StackLayout>
  )
}
