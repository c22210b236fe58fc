import { useRecyclingState } from '@shopify/flash-list'
import { memo, useEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Pressable } from 'react-native-gesture-handler'
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable'
import { ItemSummary, type CabinetItem } from '@/entities/cabinet-item'
import { createStyles } from '@/shared/theme'
import { Button, Card, Divider, Icon, Row, Text, Touchable } from '@/shared/ui'

const ACTION_WIDTH = 80

export interface ItemActions {
  onOpen: (item: CabinetItem) => void
  onEdit: (item: CabinetItem) => void
  onRemove: (item: CabinetItem) => void
}

interface SwipeableItemRowProps {
  item: CabinetItem
  actions: ItemActions
}

export const SwipeableItemRow = memo(({ item, actions }: SwipeableItemRowProps) => {
  const { t } = useTranslation()
  const styles = useStyles()
  const swipeableRef = useRef<SwipeableMethods>(null)
  // The list reuses a row for another item, which must not inherit the open state.
  const [isSwiped, setIsSwiped] = useRecyclingState(false, [item.id])
  useEffect(() => (isSwiped ? swipeableRef.current?.reset : undefined), [isSwiped])

  function renderSwipeActions() {
    const swipeActions = [
      { name: 'edit', icon: 'pencil-outline', runAction: actions.onEdit },
      { name: 'delete', icon: 'trash-can-outline', runAction: actions.onRemove },
    ] as const
    return (
      <View style={styles.actions}>
        {isSwiped &&
          swipeActions.map(({ name, icon, runAction }) => (
            <Touchable
              key={name}
              onPress={() => {
                swipeableRef.current?.close()
                runAction(item)
              }}
              style={[styles.action, styles[name]]}
            >
              <Icon name={icon} color="onPrimary" />
              <Text variant="detailStrong" color="onPrimary" maxFontSizeMultiplier={1.5}>
                {t(`common.actions.${name}`)}
              </Text>
            </Touchable>
          ))}
      </View>
    )
  }

  return (
    <Card style={styles.card}>
      <Swipeable
        ref={swipeableRef}
        overshootRight={false}
        renderRightActions={renderSwipeActions}
        onSwipeableOpenStartDrag={() => setIsSwiped(true)}
        onSwipeableClose={() => setIsSwiped(false)}
        childrenContainerStyle={styles.foreground}
      >
        <Pressable
          accessibilityRole="button"
          onPress={() => actions.onOpen(item)}
          style={({ pressed }) => [styles.summary, pressed && styles.pressed]}
        >
          <ItemSummary item={item} />
        </Pressable>
      </Swipeable>
      {item.packCount === 0 && (
        <View style={styles.prompt}>
          <Divider />
          <Row justify="space-between">
            <Text variant="detail" color="secondary">
              {t('cabinet.outOfStock.message')}
            </Text>
            <Button
              label={t('cabinet.outOfStock.remove')}
              aria-label={`${t('cabinet.outOfStock.remove')} ${item.name}`}
              variant="text"
              onPress={() => actions.onRemove(item)}
            />
          </Row>
        </View>
      )}
    </Card>
  )
})

const useStyles = createStyles(({ colors, spacing }) => ({
  card: { padding: 0, overflow: 'hidden' },
  foreground: { backgroundColor: colors.surface },
  summary: { padding: spacing.card },
  pressed: { opacity: 0.6 },
  prompt: { paddingHorizontal: spacing.card },
  actions: { flexDirection: 'row', width: 2 * ACTION_WIDTH },
  action: { width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  edit: { backgroundColor: colors.primary },
  delete: { backgroundColor: colors.danger },
}))
