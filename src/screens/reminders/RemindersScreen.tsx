import { useTranslation } from 'react-i18next'
import { DoseHistory } from '@/features/manage-history'
import { ReminderList } from '@/features/manage-reminder'
import { DoseGroupCard, useDoseEditor } from '@/features/record-dose'
import { CalendarWarning, LeftoverEventsBanner } from '@/features/sync-calendar'
import { AlertBanner } from '@/features/sync-notifications'
import { TodayDoses } from '@/features/view-day'
import type { TabScreenProps } from '@/shared/navigation'
import { useTheme } from '@/shared/theme'
import { Column, FixedContent, SegmentedControl, TabLayout } from '@/shared/ui'

const SEGMENTS = ['today', 'medicines', 'history'] as const

const BANNERS = (
  <>
    <AlertBanner />
    <LeftoverEventsBanner />
  </>
)

const BANNER_LIST_HEADER = (
  <Column>
    {BANNERS}
    {/* Adds a gap below the banners only when there are any. */}
    <Column />
  </Column>
)

export function RemindersScreen({ route, navigation }: TabScreenProps<'Reminders'>) {
  const { t } = useTranslation()
  const editDose = useDoseEditor()
  const segment = route.params?.segment ?? 'today'
  // With enlarged text the banners can fill the screen, so they scroll with the list.
  const header = useTheme().fontScale > 1 ? BANNER_LIST_HEADER : null

  return (
    <TabLayout
      title={t('common.tabs.reminders')}
      addAction={{
        label: t('reminders.actions.add'),
        onPress: () => navigation.navigate('ReminderEditor', { mode: 'create' }),
      }}
    >
      <FixedContent>
        {!header && BANNERS}
        <SegmentedControl
          options={SEGMENTS.map(value => ({ value, label: t(`reminders.segments.${value}`) }))}
          value={segment}
          onChange={value => navigation.replaceParams({ segment: value })}
        />
      </FixedContent>
      {segment === 'today' && (
        <TodayDoses header={header} target={route.params} GroupCard={DoseGroupCard} />
      )}
      {segment === 'medicines' && <ReminderList header={header} Warning={CalendarWarning} />}
      {segment === 'history' && <DoseHistory header={header} onSelectDose={editDose} />}
    </TabLayout>
  )
}
