import type { i18n as I18n } from 'i18next'
import type { CabinetItem } from '@/entities/cabinet-item'
import { getDefaultUnit, getFormGroup } from '@/entities/catalog-product'
import { getFormatter } from '@/shared/i18n'
import { HUNDREDTHS_PER_UNIT, type Unit } from '@/shared/lib/quantity'
import { COUNTED_UNITS, parseDoseAmount } from './doseText'
import type { Dose } from './occurrence'
import { MAX_DOSE_TEXT_LENGTH } from './reminderSchemas'

/** The unit of a dose whose text names none. */
export function getDoseUnit({ unit, form }: CabinetItem): Unit {
  return getFormGroup(form) === 'drops' ? 'drop' : (unit ?? getDefaultUnit(form))
}

/** Follows the dosage note. Assumes one tablet or the like only when the note has no amount. */
export function getDefaultDose(item: CabinetItem, i18n: I18n): Dose & { unit: Unit } {
  const unit = getDoseUnit(item)
  const note = (item.dosageNote ?? '').replace(/\s+/g, ' ').trim()
  const unspecifiedDose = {
    doseText: i18n.t('reminders.unspecifiedDose'),
    quantity: null,
    unit,
  }
  // Truncating a note could change its meaning.
  if (note.length > MAX_DOSE_TEXT_LENGTH) return unspecifiedDose

  const amount = parseDoseAmount(note, unit)
  if (typeof amount === 'object') return { doseText: note, ...amount }
  if (amount === 'unclear' || !COUNTED_UNITS.includes(unit)) {
    return note ? { doseText: note, quantity: null, unit } : unspecifiedDose
  }
  const quantity = HUNDREDTHS_PER_UNIT
  return { doseText: note || getFormatter(i18n).formatQuantity(quantity, unit), quantity, unit }
}
