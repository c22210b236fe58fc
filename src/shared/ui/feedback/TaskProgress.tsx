import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { SPACING } from '@/shared/theme'
import { Button } from '../controls/Button'
import { ListRow } from '../lists/ListRow'
import type { IconName } from '../primitives/Icon'
import { ProgressBar } from './ProgressBar'

interface TaskProgressProps {
  icon: IconName
  title: string
  detail: string
  fraction: number
  onCancel: () => void
}

export function TaskProgress({ fraction, onCancel, ...rowProps }: TaskProgressProps) {
  const { t } = useTranslation()
  return (
    <View style={styles.container}>
      <ListRow
        {...rowProps}
        trailing={<Button variant="text" label={t('common.actions.cancel')} onPress={onCancel} />}
      />
      <ProgressBar label={rowProps.title} fraction={fraction} />
    </View>
  )
}

const styles = StyleSheet.create({ container: { paddingBottom: SPACING.sm } })
