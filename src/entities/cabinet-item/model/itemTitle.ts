import type { CabinetItem } from './cabinetItem'

/** A longer strength lists the ingredients of a combination. */
const MAX_STRENGTH_LENGTH = 30
const NUMBER_PATTERN = /\d+(?:[.,]\d+)?/g

/** `Bisocard 5 mg`. Leaves out a strength that the name already states, as in `Metformax 500`. */
export function getItemTitle({ name, strength }: Pick<CabinetItem, 'name' | 'strength'>): string {
  if (strength === null || strength.length > MAX_STRENGTH_LENGTH) return name
  // The digit in `Vitamin D3` is not a strength.
  const nameNumbers: string[] = name.replace(/[a-z]\d+/gi, '').match(NUMBER_PATTERN) ?? []
  const hasOtherNumber = strength.match(NUMBER_PATTERN)?.some(text => !nameNumbers.includes(text))
  return hasOtherNumber ? `${name} ${strength}` : name
}
