import { useTranslation } from 'react-i18next'
import { DoseHistory } from '@/features/manage-history'
import { ReminderList } from '@/features/manage-reminder'
import { DoseGroupCard, useDoseEditor } from '@/features/record-dose'
import { CalendarWarning, LeftoverEventsBanner } from '@/features/sync-calendar'
import { AlertBanner } from '@/features/sync-notifications'
import { TodayDoses } from '@/features/view-day'
import type { TabScreenProps } from '@/shared/navigation'
import { Column, FixedContent, SegmentedControl, TabLayout } from '@/shared/ui'

const SEGMENTS = ['today', 'medicines', 'history'] as const

/** They scroll with each segment's list, because with large text they can fill the screen. */
const BANNERS = (
  <Column>
    <AlertBanner />
    <LeftoverEventsBanner />
    {/* Adds a gap below the banners only when there are any. */}
    <Column />
  </Column>
)

export function RemindersScreen({ route, navigation }: TabScreenProps<'Reminders'>) {
  const { t } = useTranslation()
  const editDose = useDoseEditor()
  const segment = route.params?.segment ?? 'today'

  return (
    <TabLayout
      title={t('common.tabs.reminders')}
      addAction={{
        label: t('reminders.actions.add'),
        onPress: () => navigation.navigate('ReminderEditor', { mode: 'create' }),
      }}
    >
      <FixedContent>
        <SegmentedControl
          options={SEGMENTS.map(value => ({ value, label: t(`reminders.segments.${value}`) }))}
          value={segment}
          onChange={value => navigation.replaceParams({ segment: value })}
        />
      </FixedContent>
      {segment === 'today' && (
        <TodayDoses header={BANNERS} target={route.params} GroupCard={DoseGroupCard} />
      )}
      {segment === 'medicines' && <ReminderList header={BANNERS} Warning={CalendarWarning} />}
      {segment === 'history' && <DoseHistory header={BANNERS} onSelectDose={editDose} />}
    </TabLayout>
  )
}
