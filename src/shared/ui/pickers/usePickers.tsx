import { useMemo } from 'react'
import type { IsoDate, IsoMonth, TimeOfDay } from '@/shared/lib/date'
import { useOverlay } from '../overlays/overlayStore'
import { DatePicker, type DatePickerProps } from './DatePicker'
import { MonthPicker, type MonthPickerProps } from './MonthPicker'
import { OptionList, type Option, type OptionListProps } from './OptionList'
import { TimePicker, type TimePickerProps } from './TimePicker'

type PickerRequest<Props> = Omit<Props, 'onSelect'> & { title: string }

/** Each function opens a sheet and resolves with the selection, or with null on dismissal. */
export function usePickers() {
  const showOverlay = useOverlay()
  return useMemo(
    () => ({
      pickOption: <Value,>({ title, ...props }: PickerRequest<OptionListProps<Value>>) =>
        showOverlay<Option<Value>>({
          kind: 'sheet',
          title,
          render: close => <OptionList {...props} onSelect={close} />,
        }),
      pickDate: ({ title, ...props }: PickerRequest<DatePickerProps>) =>
        showOverlay<IsoDate>({
          kind: 'sheet',
          title,
          render: close => <DatePicker {...props} onSelect={close} />,
        }),
      pickMonth: ({ title, ...props }: PickerRequest<MonthPickerProps>) =>
        showOverlay<IsoMonth>({
          kind: 'sheet',
          title,
          render: close => <MonthPicker {...props} onSelect={close} />,
        }),
      pickTime: ({ title, ...props }: PickerRequest<TimePickerProps>) =>
        showOverlay<TimeOfDay>({
          kind: 'sheet',
          title,
          render: close => <TimePicker {...props} onSelect={close} />,
        }),
    }),
    [showOverlay],
  )
}
