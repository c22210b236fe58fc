import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { SPACING } from '@/shared/theme'
import { Button, ListRow, ProgressBar, type IconName } from '@/shared/ui'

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
