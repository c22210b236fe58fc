import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import type { TabParamList } from '@/shared/navigation'
import { createStyles } from '@/shared/theme'
import { Icon, Text, Touchable } from '@/shared/ui'

const TABS = {
  Cabinet: { icon: 'medical-bag', labelKey: 'common.tabs.cabinet' },
  Catalog: { icon: 'book-search-outline', labelKey: 'common.tabs.catalog' },
  Reminders: { icon: 'bell-outline', labelKey: 'common.tabs.reminders' },
  Settings: { icon: 'cog-outline', labelKey: 'common.tabs.settings' },
} as const

/** What the four Polish labels and the gaps between them need at font scale 1. */
const LABELS_WIDTH = 290

/** The library's bar has a fixed height and equal widths, which truncate Polish and large labels. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation()
  const styles = useStyles()
  const maxLabelFontScale = Math.max(useWindowDimensions().width / LABELS_WIDTH, 1)
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { icon, labelKey } = TABS[route.name as keyof TabParamList]
        const isSelected = index === state.index
        const color = isSelected ? 'primary' : 'secondary'
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={t(labelKey)}
            aria-selected={isSelected}
            onPress={() => {
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true })
              if (!isSelected) navigation.navigate(route.name, route.params)
            }}
            style={styles.tab}
          >
            <Icon name={icon} color={color} />
            <Text
              variant={isSelected ? 'captionStrong' : 'caption'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={maxLabelFontScale}
            >
              {t(labelKey)}
            </Text>
          </Touchable>
        )
      })}
    </View>
  )
}

const useStyles = createStyles(({ colors, spacing }) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'space-around',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flexShrink: 1,
    minWidth: '21%',
    minHeight: 60,
    alignItems: 'center',
    paddingVertical: spacing.sm,
  },
}))
