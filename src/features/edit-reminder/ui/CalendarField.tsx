import { useTranslation } from 'react-i18next'
import { ListCard, SwitchRow, useAction } from '@/shared/ui'
import { useReminderField } from './formHooks'

/** The screen supplies it, because the calendar is another feature. Its methods never reject. */
export interface CalendarOptIn {
  /** Says where the events go. */
  detail: string | null
  /** Asks for access and a calendar where needed. Resolves false when the user cancels. */
  confirmOptIn(): Promise<boolean>
  /** Says why the reminder will not appear in the calendar; null when it will. */
  getSaveWarning(): Promise<string | null>
}

export function CalendarField({ optIn }: { optIn: CalendarOptIn }) {
  const { t } = useTranslation()
  const { value, onChange } = useReminderField('useCalendar')
  const [setEnabled] = useAction(async (isEnabled: boolean) => {
    onChange(isEnabled)
    if (isEnabled && !(await optIn.confirmOptIn())) onChange(false)
  })
  return (
    <ListCard>
      <SwitchRow
        label={t('reminders.editor.useCalendar')}
        detail={value ? optIn.detail : null}
        icon="calendar-plus"
        value={value}
        onChange={setEnabled}
      />
    </ListCard>
  )
}
