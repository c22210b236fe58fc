import { StyleSheet } from 'react-native'
import type { CabinetItem } from '@/entities/cabinet-item'
import { StockForecastRow } from '@/entities/dose-record'
import type { DoseReminder } from '@/entities/dose-reminder'
import { useIsOnBuyList } from '@/entities/purchase-entry'
import { ReminderStatusRow } from '@/features/manage-reminder'
import { CalendarStatusRow } from '@/features/sync-calendar'
import { useAlertSummary } from '@/features/sync-notifications'
import { SPACING } from '@/shared/theme'
import { Card } from '@/shared/ui'

export function StatusCard({ reminder, item }: { reminder: DoseReminder; item: CabinetItem }) {
  const isOnBuyList = useIsOnBuyList(item.medicineKey)
  const alertText = useAlertSummary(reminder)
  return (
    <Card style={styles.card}>
      <ReminderStatusRow reminder={reminder} alertText={alertText} />
      <CalendarStatusRow reminder={reminder} />
      <StockForecastRow medicineKey={item.medicineKey} isOnBuyList={isOnBuyList} />
    </Card>
  )
}

const styles = StyleSheet.create({ card: { paddingVertical: SPACING.xs } })
