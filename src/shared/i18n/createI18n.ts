import 'intl-pluralrules'
import { createInstance, type i18n } from 'i18next'
import type { DeviceLocale } from '@/shared/ports'
import { en } from './locales/en'
import { pl } from './locales/pl'

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en }
  }
}

export const RESOURCES = { en: { translation: en }, pl: { translation: pl } }

export type Language = keyof typeof RESOURCES

export function selectLanguage(locale: DeviceLocale): Language {
  return locale.listLanguageCodes().find((code): code is Language => code in RESOURCES) ?? 'en'
}

export function createI18n(language: Language): i18n {
  const instance = createInstance()
  instance.init({
    resources: RESOURCES,
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    interpolation: { escapeValue: false },
  })
  return instance
}
