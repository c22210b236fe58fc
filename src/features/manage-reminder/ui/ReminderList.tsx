import { useMemo, type ComponentType, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { getItemTitle, ItemThumbnail, useCabinet } from '@/entities/cabinet-item'
import { useReminders, type DoseReminder } from '@/entities/dose-reminder'
import { useFormatter } from '@/shared/i18n'
import { SPACING } from '@/shared/theme'
import {
  Decoration,
  EmptyState,
  ListCard,
  ListContent,
  Row,
  SectionHeader,
  Text,
} from '@/shared/ui'
import { useStatusContext, type StatusContext } from '../model/displayStatus'
import { groupReminders, type ReminderGroup } from '../model/reminderGroups'
import { ReminderRow } from './ReminderRow'

const FINISHED_HEADER = 'finishedHeader'

interface ReminderListProps {
  header: ReactElement | null
  /** Rendered under the status of each reminder. */
  Warning: ComponentType<{ reminder: DoseReminder }>
}

/** All reminders grouped by medicine, followed by the finished courses. */
export function ReminderList({ header, Warning }: ReminderListProps) {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const reminders = useReminders()
  const { itemsById } = useCabinet()
  const context = useStatusContext()

  const rows = useMemo((): (ReminderGroup | typeof FINISHED_HEADER)[] => {
    const { currentGroups, finishedGroups } = groupReminders(
      reminders,
      itemsById,
      context,
      formatter,
    )
    if (finishedGroups.length === 0) return currentGroups
    return [...currentGroups, FINISHED_HEADER, ...finishedGroups]
  }, [reminders, itemsById, context, formatter])

  return (
    <ListContent
      data={rows}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={null}
      ListEmptyComponent={
        <EmptyState
          icon="bell-outline"
          title={t('reminders.list.emptyTitle')}
          message={t('reminders.list.emptyMessage')}
        />
      }
      keyExtractor={row => (row === FINISHED_HEADER ? row : row.reminders[0]!.id)}
      getItemType={row => (row === FINISHED_HEADER ? row : 'group')}
      renderItem={({ item: row }) =>
        row === FINISHED_HEADER ? (
          <SectionHeader title={t('reminders.list.finished')} />
        ) : (
          <ReminderGroupCard {...row} context={context} Warning={Warning} />
        )
      }
    />
  )
}

function ReminderGroupCard({
  item,
  reminders,
  context,
  Warning,
}: ReminderGroup & Pick<ReminderListProps, 'Warning'> & { context: StatusContext }) {
  const title = getItemTitle(item)
  return (
    <ListCard>
      <Row gap="card" style={styles.header}>
        <Decoration>
          <ItemThumbnail item={item} size={32} />
        </Decoration>
        <Text role="heading" variant="bodyStrong">
          {title}
        </Text>
      </Row>
      {reminders.map(reminder => (
        <ReminderRow
          key={reminder.id}
          reminder={reminder}
          medicineTitle={title}
          warning={<Warning reminder={reminder} />}
          context={context}
        />
      ))}
    </ListCard>
  )
}

const styles = StyleSheet.create({ header: { paddingVertical: SPACING.sm } })
