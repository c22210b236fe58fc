import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { MAX_BAR_FONT_SCALE, SPACING } from '@/shared/theme'
import type { LabelledAction } from '../controls/Button'
import { IconButton } from '../controls/IconButton'
import { useMenu, type MenuItem } from '../overlays/useMenu'
import { Row } from '../primitives/Flex'
import type { IconName } from '../primitives/Icon'
import { Text } from '../primitives/Text'

export interface StackHeaderProps {
  title: string
  headerActions?: readonly (LabelledAction & { icon: IconName })[]
  menuItems?: readonly MenuItem[]
}

export function StackHeader({ title, headerActions, menuItems = [] }: StackHeaderProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const showMenu = useMenu()
  return (
    <Row gap="none" style={styles.header}>
      <IconButton label={t('common.actions.back')} icon="arrow-left" onPress={navigation.goBack} />
      <Text
        role="heading"
        variant="heading"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      {headerActions?.map(action => (
        <IconButton key={action.label} {...action} />
      ))}
      {menuItems.length > 0 && (
        <IconButton
          label={t('common.actions.moreOptions')}
          icon="dots-vertical"
          onPress={() => showMenu({ title, items: menuItems })}
        />
      )}
    </Row>
  )
}

const styles = StyleSheet.create({
  header: { minHeight: 60, paddingHorizontal: 6, paddingTop: SPACING.xs },
  title: { flex: 1, marginHorizontal: 6 },
})
