import { useTranslation } from 'react-i18next'
import { useSettings } from '@/entities/settings'
import { useFormatter } from '@/shared/i18n'
import { toZonedTime } from '@/shared/lib/zonedTime'
import { useCurrentTime, useIsOnline, useServices, useStoreState } from '@/shared/services'
import { ListRow, TaskProgress, useAction, useDialog } from '@/shared/ui'
import { catalogRefreshStore, refreshCatalog } from '../model/refreshCatalog'
import { describeRefresh } from '../model/refreshText'

export function CatalogRefreshRow() {
  const { t } = useTranslation()
  const { formatRelativeDate } = useFormatter()
  const services = useServices()
  const { showNotice } = useDialog()
  const now = useCurrentTime()
  const isOnline = useIsOnline()
  const { lastCatalogRefresh } = useSettings()
  const task = useStoreState(catalogRefreshStore)
  const [startRefresh] = useAction(async () => {
    const refreshedItems = await refreshCatalog(services)
    if (refreshedItems) await showNotice(describeRefresh(refreshedItems, services.i18n))
  }, t('catalog.refresh.incomplete'))

  function getDetail() {
    if (!isOnline) return t('catalog.needsConnection')
    if (!lastCatalogRefresh) return t('catalog.refresh.hint')
    const { date } = toZonedTime(Date.parse(lastCatalogRefresh), now.timeZone)
    return t('catalog.refresh.lastRefresh', { date: formatRelativeDate(date, now.date) })
  }

  if (task) {
    return (
      <TaskProgress
        icon="refresh"
        title={t('catalog.refresh.running')}
        detail={t('catalog.refresh.progress', { ...task.progress })}
        fraction={task.progress.completedCount / Math.max(task.progress.totalCount, 1)}
        onCancel={task.cancel}
      />
    )
  }
  return (
    <ListRow
      icon="refresh"
      title={t('catalog.refresh.title')}
      detail={getDetail()}
      isDisabled={!isOnline}
      onPress={startRefresh}
    />
  )
}
