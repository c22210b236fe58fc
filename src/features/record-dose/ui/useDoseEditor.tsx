import { useCallback } from 'react'
import type { DoseEntry } from '@/entities/dose-record'
import { useOverlay } from '@/shared/ui'
import { DoseEditor } from './DoseEditor'

/** Returns `editDose`, which opens a sheet to mark, retime or clear a dose. */
export function useDoseEditor() {
  const showOverlay = useOverlay()
  return useCallback(
    (entry: DoseEntry) =>
      showOverlay({
        kind: 'sheet',
        title: entry.medicineName,
        render: close => <DoseEditor entry={entry} onDone={close} />,
      }),
    [showOverlay],
  )
}
