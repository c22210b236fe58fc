import { useTranslation } from 'react-i18next'
import { CatalogDownloadRow } from '@/features/download-catalog'
import { ExpirySettingsRow } from '@/features/edit-expiry-rules'
import { CatalogRefreshRow } from '@/features/refresh-catalog'
import { CalendarSettingsRow } from '@/features/sync-calendar'
import { AlertSettingsRow } from '@/features/sync-notifications'
import type { TabScreenProps } from '@/shared/navigation'
import { ListCard, ListRow, ScrollContent, SectionHeader, TabLayout } from '@/shared/ui'
import { AboutFooter } from './AboutFooter'

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>) {
  const { t } = useTranslation()
  return (
    <TabLayout title={t('common.tabs.settings')}>
      <ScrollContent>
        <SectionHeader title={t('settings.sections.alerts')} />
        <ListCard>
          <ExpirySettingsRow />
          <AlertSettingsRow />
          <CalendarSettingsRow />
        </ListCard>

        <SectionHeader title={t('settings.sections.catalog')} />
        <ListCard>
          <CatalogDownloadRow />
          <CatalogRefreshRow />
        </ListCard>

        <SectionHeader title={t('settings.sections.data')} />
        <ListCard>
          <ListRow
            icon="content-save-outline"
            title={t('settings.backup.title')}
            detail={t('settings.backup.summary')}
            onPress={() => navigation.navigate('Backup')}
          />
          <ListRow
            icon="shield-check-outline"
            title={t('settings.privacy.title')}
            detail={t('settings.privacy.summary')}
            onPress={() => navigation.navigate('Privacy')}
          />
          <ListRow
            icon="trash-can-outline"
            tone="danger"
            title={t('settings.deleteData.title')}
            detail={t('settings.deleteData.summary')}
            onPress={() => navigation.navigate('DeleteData')}
          />
        </ListCard>

        <AboutFooter />
      </ScrollContent>
    </TabLayout>
  )
}
