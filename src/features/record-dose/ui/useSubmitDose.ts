import { useState } from 'react'
import type { DoseRecord } from '@/entities/dose-record'
import type { ZonedTime } from '@/shared/lib/zonedTime'
import { useServices } from '@/shared/services'
import { useAction } from '@/shared/ui'
import { FutureDoseTimeError, recordDose, type DoseRequest } from '../model/recordDose'

/** Records a dose for a form. `refusedTime` is the last `takenTime` that was in the future. */
export function useSubmitDose(onRecorded: (records: DoseRecord[]) => void) {
  const services = useServices()
  const [refusedTime, setRefusedTime] = useState<ZonedTime>()
  const [submitDose, isSaving] = useAction(async (request: DoseRequest) => {
    try {
      onRecorded(await recordDose(services, request))
    } catch (error) {
      if (!(error instanceof FutureDoseTimeError)) throw error
      setRefusedTime(request.takenTime)
    }
  })
  return { submitDose, isSaving, refusedTime }
}
