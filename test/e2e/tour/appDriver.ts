import type { Page } from '@playwright/test'
import { escapeRegExp } from 'es-toolkit'
import type { ParseKeys } from 'i18next'
import { createI18n, type Language } from '@/shared/i18n/createI18n'
import { getButton, getTextField, selectTab } from '../steps'

export type AppDriver = ReturnType<typeof createAppDriver>

/** Finds controls by translation key, so that one script runs in every language. */
export function createAppDriver(page: Page, language: Language) {
  const t = createI18n(language).t as (key: ParseKeys) => string
  /** Also matches a name that continues with a value, as in `Form: Tablets`. */
  const pressButton = (key: ParseKeys) =>
    getButton(page, new RegExp(`^${escapeRegExp(t(key))}(:|$)`))
      .first()
      .click()

  return {
    t,
    pressButton,
    /** Presses the first button whose name contains `text`. */
    pressRow: (text: string) => page.getByRole('button', { name: text }).first().click(),
    selectTab: (key: ParseKeys) => selectTab(page, t(key)),
    selectOption: (key: ParseKeys) => page.getByRole('radio', { name: t(key) }).click(),
    fillField: (key: ParseKeys, text: string) => getTextField(page, t(key)).fill(text),
    goBack: () => pressButton('common.actions.back'),
    closeOverlay: () => pressButton('common.actions.close'),
    cancelDialog: () => pressButton('common.actions.cancel'),
  }
}
