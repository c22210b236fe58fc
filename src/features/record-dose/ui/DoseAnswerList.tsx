import { compact } from 'es-toolkit'
import type { ComponentProps } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { DoseEntry } from '@/entities/dose-record'
import { isUpcoming } from '@/entities/dose-reminder'
import { getCurrentTime } from '@/shared/lib/zonedTime'
import { useCurrentTime, useServices } from '@/shared/services'
import { ListRow, useDialog } from '@/shared/ui'
import type { DoseAnswer } from '../model/applyAnswer'
import { getScheduledTime, isWithinOneDay } from '../model/doseTiming'

interface DoseAnswerListProps {
  entry: DoseEntry
  onAnswer: (answer: DoseAnswer) => void
  onChooseTime: () => void
}

export function DoseAnswerList({ entry, onAnswer, onChooseTime }: DoseAnswerListProps) {
  const { t } = useTranslation()
  const { clock } = useServices()
  const now = useCurrentTime()
  const { confirmAction } = useDialog()
  const { status, record, occurrence } = entry
  const isTaken = status === 'taken'

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: t('doses.editor.deleteTitle'),
      message: t('doses.editor.deleteMessage'),
      confirmLabel: t('common.actions.delete'),
      isDestructive: true,
    })
    if (isConfirmed) onAnswer({ status: 'cleared' })
  }

  const rows = compact<ComponentProps<typeof ListRow> | false | null>([
    !isTaken &&
      !isUpcoming(entry, now) && {
        icon: 'check',
        title: t('doses.editor.takenOnTime', { time: entry.time }),
        onPress: () => onAnswer({ status: 'taken', takenTime: getScheduledTime(entry, now) }),
      },
    !isTaken &&
      isWithinOneDay(entry, now) && {
        icon: 'clock-check-outline',
        title: t('doses.editor.takenNow'),
        onPress: () => onAnswer({ status: 'taken', takenTime: getCurrentTime(clock) }),
      },
    {
      icon: 'clock-edit-outline',
      title: t(isTaken ? 'doses.editor.changeTime' : 'doses.editor.takenAtOtherTime'),
      onPress: onChooseTime,
    },
    status !== 'skipped' &&
      entry.reminderId !== null && {
        icon: 'close',
        tone: 'warning',
        title: t('doses.editor.markSkipped'),
        onPress: () => onAnswer({ status: 'skipped' }),
      },
    record &&
      occurrence && {
        icon: 'undo',
        tone: 'secondary',
        title: t('doses.editor.clear'),
        onPress: () => onAnswer({ status: 'cleared' }),
      },
    !occurrence && {
      icon: 'delete-outline',
      tone: 'danger',
      title: t('doses.editor.delete'),
      onPress: confirmDeletion,
    },
  ])

  return (
    <View>
      {rows.map(row => (
        <ListRow key={row.icon} {...row} trailing={null} />
      ))}
    </View>
  )
}
