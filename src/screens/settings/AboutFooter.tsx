import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { SPACING } from '@/shared/theme'
import { Column, Text } from '@/shared/ui'
import { version } from '../../../package.json'

export function AboutFooter() {
  const { t } = useTranslation()
  return (
    <Column gap="xs" style={styles.footer}>
      <Text variant="detailStrong" color="secondary" isCentered>
        {t('settings.about.version', { version })}
      </Text>
      <Text variant="caption" color="secondary" isCentered>
        {t('settings.about.credit')}
      </Text>
    </Column>
  )
}

const styles = StyleSheet.create({ footer: { paddingTop: SPACING.md } })
