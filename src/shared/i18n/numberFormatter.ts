import { memoize, round } from 'es-toolkit'
import type { TFunction } from 'i18next'
import { HUNDREDTHS_PER_UNIT, type Hundredths, type Unit } from '@/shared/lib/quantity'
import type { Language } from './createI18n'

const DECIMAL_SEPARATORS: Record<Language, string> = { en: '.', pl: ',' }
/** The count that selects the noun after a fraction character: `½ tablet`, `½ tabletki`. */
const FRACTION_PLURAL_COUNTS: Record<Language, number> = { en: 1, pl: 0.5 }
const FRACTION_CHARACTERS: Record<Hundredths, string> = { 25: '¼', 50: '½', 75: '¾' }
const MEASURED_UNITS: readonly Unit[] = ['ml', 'g', 'iu']
/** Selects the nominative plural in both languages. */
const UNIT_NAME_COUNT = 2
const KILOBYTE = 1024
const MEGABYTE = 1024 * KILOBYTE

export function createNumberFormatter(t: TFunction, language: Language) {
  const getNounSelector = memoize((unit: Unit) =>
    memoize((count: number): string => t(`common.units.${unit}`, { count })),
  )

  /** At most two decimals, without grouping. */
  function formatNumber(value: number): string {
    return String(round(value, 2)).replace('.', DECIMAL_SEPARATORS[language])
  }

  return {
    /** `½ tablet`, `1.5 tablets`, `0.5 ml`. */
    formatQuantity(quantity: Hundredths, unit: Unit): string {
      const selectNoun = getNounSelector(unit)
      const fractionCharacter = FRACTION_CHARACTERS[quantity]
      const count = quantity / HUNDREDTHS_PER_UNIT
      return fractionCharacter && !MEASURED_UNITS.includes(unit)
        ? `${fractionCharacter} ${selectNoun(FRACTION_PLURAL_COUNTS[language])}`
        : `${formatNumber(count)} ${selectNoun(count)}`
    },
    /** Text that `parseQuantity` reads back; empty for null. */
    formatQuantityInput: (quantity: Hundredths | null): string =>
      quantity === null ? '' : formatNumber(quantity / HUNDREDTHS_PER_UNIT),
    /** `tablets`. */
    formatUnit: (unit: Unit): string => getNounSelector(unit)(UNIT_NAME_COUNT),
    /** `340 kB`, `17.2 MB`. */
    formatFileSize: (sizeBytes: number): string =>
      sizeBytes < MEGABYTE
        ? `${Math.ceil(sizeBytes / KILOBYTE)} kB`
        : `${formatNumber(round(sizeBytes / MEGABYTE, 1))} MB`,
  }
}
