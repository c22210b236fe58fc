import { uniq } from 'es-toolkit'
import type { i18n } from 'i18next'
import { getItemTitle } from '@/entities/cabinet-item'
import { getFormatter } from '@/shared/i18n'
import { REFRESH_OUTCOMES, type RefreshedItem } from './refreshCatalog'

const MAX_NAME_COUNT = 5

export function describeRefresh(refreshedItems: readonly RefreshedItem[], i18n: i18n) {
  const paragraphs = REFRESH_OUTCOMES.flatMap(outcome => {
    const titles = uniq(
      refreshedItems
        .filter(entry => entry.outcome === outcome)
        .map(({ item }) => getItemTitle(item)),
    )
    if (titles.length === 0) return []
    const otherCount = titles.splice(MAX_NAME_COUNT).length
    if (otherCount > 0) titles.push(i18n.t('catalog.refresh.moreNames', { otherCount }))
    return i18n.t(`catalog.refresh.outcomes.${outcome}`, {
      names: getFormatter(i18n).formatList(titles),
    })
  })
  const isIncomplete = refreshedItems.some(({ outcome }) => outcome === 'failed')
  return {
    title: i18n.t(isIncomplete ? 'catalog.refresh.incomplete' : 'catalog.refresh.finished'),
    message: paragraphs.join('\n\n') || i18n.t('catalog.refresh.nothing'),
  }
}
