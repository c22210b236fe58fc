import { useTranslation } from 'react-i18next'
import { Banner, ListCard, ListRow, ScrollContent, StackLayout } from '@/shared/ui'

const TOPICS = [
  { topic: 'register', icon: 'web' },
  { topic: 'calendar', icon: 'calendar-outline' },
  { topic: 'notifications', icon: 'bell-outline' },
  { topic: 'sharing', icon: 'share-variant-outline' },
] as const

export function PrivacyScreen() {
  const { t } = useTranslation()
  return (
    <StackLayout title={t('settings.privacy.title')}>
      <ScrollContent>
        <Banner
          tone="primary"
          icon="shield-check-outline"
          title={t('settings.privacy.summary')}
          message={t('settings.privacy.message')}
        />
        <ListCard>
          {TOPICS.map(({ topic, icon }) => (
            <ListRow
              key={topic}
              icon={icon}
              title={t(`settings.privacy.${topic}.title`)}
              detail={t(`settings.privacy.${topic}.detail`)}
            />
          ))}
        </ListCard>
      </ScrollContent>
    </StackLayout>
  )
}
