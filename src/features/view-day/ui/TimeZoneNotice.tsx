import { compact, uniq, uniqBy } from 'es-toolkit'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import {
  describeTakenAt,
  getMedicineSnapshot,
  useDoseSources,
  useLastTakenRecords,
} from '@/entities/dose-record'
import { getCurrentRevision, getReminderStatus } from '@/entities/dose-reminder'
import { useCurrentTime, useServices } from '@/shared/services'
import { SPACING } from '@/shared/theme'
import { Button, Card, Column, Decoration, Icon, Row, Text, useAction } from '@/shared/ui'
import { acknowledgeTimeZone } from '../model/acknowledgedTimeZone'

export function TimeZoneNotice() {
  const { t, i18n } = useTranslation()
  const services = useServices()
  const now = useCurrentTime()
  const { reminders, itemsById } = useDoseSources()
  const [dismissNotice] = useAction(() => acknowledgeTimeZone(services, now.timeZone))

  const treatments = reminders.flatMap(reminder => {
    const item = itemsById.get(reminder.itemId)
    if (!item || getReminderStatus(reminder, now) !== 'active') return []
    const { personName } = getCurrentRevision(reminder)
    return { ...getMedicineSnapshot(item), personName, key: [item.medicineKey, personName].join() }
  })
  const { data: records } = useLastTakenRecords(
    uniq(treatments.map(({ medicineKey }) => medicineKey)),
  )
  if (treatments.length === 0 || !records) return null

  return (
    <Card tone="warning" style={styles.card}>
      <Column>
        <Row>
          <Decoration>
            <Icon name="earth" size={22} color="warning" />
          </Decoration>
          <Text role="heading" variant="bodyStrong" color="warning">
            {t('doses.timeZone.title')}
          </Text>
        </Row>
        <Text variant="detail">{t('doses.timeZone.message')}</Text>
        {uniqBy(treatments, ({ key }) => key).map(
          ({ key, medicineKey, medicineName, personName }) => {
            const takenAt = records.find(
              record => record.medicineKey === medicineKey && record.personName === personName,
            )?.takenAt
            return (
              <View key={key} accessible>
                <Text variant="detailStrong">
                  {compact([medicineName, personName]).join(' · ')}
                </Text>
                <Text variant="detail">
                  {takenAt
                    ? t('doses.lastTaken.at', { when: describeTakenAt(takenAt, now, i18n) })
                    : t('doses.lastTaken.never')}
                </Text>
              </View>
            )
          },
        )}
        <Button variant="outline" label={t('doses.timeZone.dismiss')} onPress={dismissNotice} />
      </Column>
    </Card>
  )
}

const styles = StyleSheet.create({ card: { marginBottom: SPACING.sm } })
