import { useTranslation } from 'react-i18next'
import { CatalogDownloadRow } from '@/features/download-catalog'
import { ExpirySettingsRow } from '@/features/edit-expiry-rules'
import { CatalogRefreshRow } from '@/features/refresh-catalog'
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
        </ListCard>

        <SectionHeader title={t('settings.sections.catalog')} />
        <ListCard>
          <CatalogDownloadRow />
          <CatalogRefreshRow />
        </ListCard>

        <SectionHeader title={t('settings.sections.data')} />
        <ListCard>
          <ListRow
            icon="shield-check-outline"
            title={t('settings.privacy.title')}
            detail={t('settings.privacy.summary')}
            onPress={() => navigation.navigate('Privacy')}
          />
        </ListCard>

        <AboutFooter />
      </ScrollContent>
    </TabLayout>
  )
}
