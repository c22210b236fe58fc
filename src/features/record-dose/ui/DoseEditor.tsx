import { compact, upperFirst } from 'es-toolkit'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { DoseStatusBadge, type DoseEntry } from '@/entities/dose-record'
import { describeDateTime, describeDose } from '@/entities/dose-reminder'
import { useFormatter } from '@/shared/i18n'
import type { ZonedTime } from '@/shared/lib/zonedTime'
import { useCurrentTime } from '@/shared/services'
import { Button, ButtonRow, Column, Divider, Row, Text } from '@/shared/ui'
import type { DoseAnswer } from '../model/applyAnswer'
import { getDefaultTakenTime } from '../model/doseTiming'
import { DoseAnswerList } from './DoseAnswerList'
import { TakenTimeFields } from './TakenTimeFields'
import { useSubmitDose } from './useSubmitDose'

interface DoseEditorProps {
  entry: DoseEntry
  onDone: () => void
}

export function DoseEditor({ entry, onDone }: DoseEditorProps) {
  const { t, i18n } = useTranslation()
  const formatter = useFormatter()
  const now = useCurrentTime()
  const [takenTime, setTakenTime] = useState<ZonedTime | null>(null)
  const { submitDose, isSaving, refusedTime } = useSubmitDose(onDone)
  const { occurrence, record } = entry
  const target = occurrence ? { occurrences: [occurrence] } : { recordIds: [record!.id] }
  const submitAnswer = (answer: DoseAnswer) =>
    submitDose({ ...target, ...answer, isCorrection: true })

  return (
    <Column gap="card">
      <Row justify="space-between" isWrapping>
        <Text color="secondary">
          {compact([describeDose(entry, formatter), entry.personName]).join(' · ')}
          {'\n'}
          {upperFirst(describeDateTime(entry, now.date, i18n))}
        </Text>
        <DoseStatusBadge entry={entry} />
      </Row>
      <Divider />
      {takenTime ? (
        <>
          <TakenTimeFields value={takenTime} refusedValue={refusedTime} onChange={setTakenTime} />
          <ButtonRow>
            <Button
              variant="outline"
              label={t('common.actions.cancel')}
              onPress={() => setTakenTime(null)}
            />
            <Button
              label={t('common.actions.save')}
              isLoading={isSaving}
              onPress={() => submitAnswer({ status: 'taken', takenTime })}
            />
          </ButtonRow>
        </>
      ) : (
        <DoseAnswerList
          entry={entry}
          onAnswer={submitAnswer}
          onChooseTime={() => setTakenTime(getDefaultTakenTime(entry, now))}
        />
      )}
    </Column>
  )
}
