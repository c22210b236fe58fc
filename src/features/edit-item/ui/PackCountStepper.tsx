import { useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { describeAmountLeft, type CabinetItem } from '@/entities/cabinet-item'
import { useFormatter } from '@/shared/i18n'
import { useServices } from '@/shared/services'
import { SPACING } from '@/shared/theme'
import { Column, Decoration, Icon, Row, Stepper, useAction, useDialog } from '@/shared/ui'
import { getMaxPackCount } from '../model/amountForms'
import { changePackCount } from '../model/editItem'

export function PackCountStepper({ item }: { item: CabinetItem }) {
  const { t } = useTranslation()
  const services = useServices()
  const formatter = useFormatter()
  const { confirmAction } = useDialog()
  // Presses that arrive during a write are summed and written after it.
  const unsavedCountRef = useRef(0)
  const [saveSteps] = useAction(async () => {
    try {
      while (unsavedCountRef.current !== 0) {
        const addedCount = unsavedCountRef.current
        await changePackCount(services, item.id, addedCount)
        unsavedCountRef.current -= addedCount
      }
    } finally {
      unsavedCountRef.current = 0
    }
  })

  async function applyStep(packCount: number, step: number) {
    // Stepping back up would give a full pack, so the counted remainder cannot be restored.
    const isIrreversible = packCount === 0 && item.usedUnitCount > 0
    const isConfirmed =
      !isIrreversible ||
      (await confirmAction({
        title: t('cabinet.lastPack.title'),
        message: t('cabinet.lastPack.message', { amount: describeAmountLeft(item, formatter) }),
        confirmLabel: t('cabinet.lastPack.confirm'),
      }))
    if (!isConfirmed) return
    unsavedCountRef.current += step
    await saveSteps()
  }

  return (
    <Row gap="card" style={styles.row}>
      <Decoration>
        <Icon name="package-variant-closed" color="primary" />
      </Decoration>
      <Column isFlexible>
        <Stepper
          label={t('cabinet.fields.packCount')}
          value={item.packCount}
          min={0}
          max={getMaxPackCount(item)}
          onChange={applyStep}
        />
      </Column>
    </Row>
  )
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACING.sm } })
