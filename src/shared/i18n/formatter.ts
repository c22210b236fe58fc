import { memoize } from 'es-toolkit'
import type { i18n } from 'i18next'
import { useTranslation } from 'react-i18next'
import type { Language } from './createI18n'
import { createDateFormatter } from './dateFormatter'
import { createNameComparator } from './nameComparator'
import { createNumberFormatter } from './numberFormatter'

export type Formatter = ReturnType<typeof createFormatter>

function createFormatter(instance: i18n) {
  const language = instance.language as Language
  const t = instance.getFixedT(language)
  return {
    ...createDateFormatter(language),
    ...createNumberFormatter(t, language),
    compareNames: createNameComparator(language),
    /** `a, b and c`. */
    formatList: (items: readonly string[]): string =>
      items.length < 2
        ? items.join('')
        : `${items.slice(0, -1).join(', ')} ${t('common.and')} ${items.at(-1)}`,
  }
}

/** Returns one object per language. Its methods use neither moment nor Intl, so rows can call them. */
export const getFormatter: (instance: i18n) => Formatter = memoize(createFormatter, {
  getCacheKey: instance => instance.language,
})

export function useFormatter(): Formatter {
  return getFormatter(useTranslation().i18n)
}
