import { compact } from 'es-toolkit'
import type { TFunction } from 'i18next'
import {
  foldSpelling,
  FORM_GROUPS,
  getFormLabel,
  getSearchStem,
  getStemText,
  isFormGroup,
  listStemTokens,
} from '@/entities/catalog-product'
import { padTwoDigits } from '@/shared/lib/date'
import { parseFullDate, parseMonthYear } from '@/shared/lib/monthYear'
import { normalizeText } from '@/shared/lib/text'
import type { CabinetItem } from './cabinetItem'
import { getEffectiveExpiryDate } from './expiry'

/** A shorter word is matched only as typed: its other spellings occur in too many items. */
const MIN_STEMMED_WORD_LENGTH = 4

interface SearchEntry {
  item: CabinetItem
  text: string
  foldedText: string
  expiryText: string
}

const entriesByItem = new WeakMap<CabinetItem, SearchEntry>()

/** Built once per item, so that a keystroke costs only substring tests. */
export function getSearchEntry(item: CabinetItem): SearchEntry {
  let entry = entriesByItem.get(item)
  if (!entry) entriesByItem.set(item, (entry = createSearchEntry(item)))
  return entry
}

function createSearchEntry(item: CabinetItem): SearchEntry {
  const names = normalizeSearchText([item.name, ...item.activeSubstances].join('|'))
  const formText = isFormGroup(item.form) ? null : item.form
  const details = normalizeSearchText(
    [item.strength, formText, item.manufacturer, item.dosageNote].join('|'),
  )
  return {
    item,
    // Without the space after a number, both `500mg` and `500 mg` find it.
    text: [names, details].join('|').replace(/(\d) (?=[a-z])/g, '$1'),
    foldedText:
      foldSpelling(names.replace(/-/g, '')) + item.activeSubstances.map(getStemText).join(''),
    expiryText: [item.expiryDate, getEffectiveExpiryDate(item)].join('|'),
  }
}

/** Returns the items that match every word of `query`, in their order. */
export function searchItems(
  items: readonly CabinetItem[],
  query: string,
  t: TFunction,
): readonly CabinetItem[] {
  const words = compact(normalizeSearchText(query).split(/[ ,;]+/))
  if (words.length === 0) return items
  return listStemTokens(words)
    .map((stemToken, index) => createWordMatcher(words[index]!, stemToken, t))
    .reduce((matches, isMatch) => matches.filter(isMatch), items.map(getSearchEntry))
    .map(entry => entry.item)
}

function createWordMatcher(
  word: string,
  stemToken: string,
  t: TFunction,
): (entry: SearchEntry) => boolean {
  const stem = word.length >= MIN_STEMMED_WORD_LENGTH ? getSearchStem(word) : null
  const dateFragment = getDateFragment(word, t)
  // A manual item stores the id of its form group, and shows the label in the current language.
  const formGroups: string[] = FORM_GROUPS.filter(group =>
    ` ${normalizeText(getFormLabel(group, t))}`.includes(` ${word}`),
  )
  return ({ item, text, foldedText, expiryText }) =>
    text.includes(word) ||
    (stem !== null && foldedText.includes(stem)) ||
    foldedText.includes(stemToken) ||
    (dateFragment !== null && expiryText.includes(dateFragment)) ||
    formGroups.includes(item.form)
}

/** The part of an ISO date that `word` stands for: `2027-05`, `2027` or `-05-`. */
function getDateFragment(word: string, t: TFunction): string | null {
  const monthNames = t('common.months.standalone', { returnObjects: true }).map(normalizeText)
  const monthNumber =
    Number(/^(\d\d?)\/(2|20\d?)?$/.exec(word)?.[1]) ||
    monthNames.findIndex(name => word === name || word === name.slice(0, 3)) + 1
  if (monthNumber) return `-${padTwoDigits(monthNumber)}-`
  return /^20\d\d(-0?)?$/.test(word) ? word : (parseMonthYear(word) ?? parseFullDate(word))
}

function normalizeSearchText(text: string): string {
  return normalizeText(text).replace(/(\d),(?=\d)/g, '$1.')
}
