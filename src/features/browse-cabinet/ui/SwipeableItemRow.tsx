import { memo, useDeferredValue } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import Animated from 'react-native-reanimated'
import { ItemSummary, type CabinetItem } from '@/entities/cabinet-item'
import { createStyles } from '@/shared/theme'
import { Button, Card, Divider, Icon, Row, Text, Touchable } from '@/shared/ui'
import { useSwipe } from './useSwipe'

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

/** While `isUpdateDeferred`, a row that is reused for another item changes in a background render. */
export function SwipeableItemRow({
  item,
  actions,
  isUpdateDeferred,
}: SwipeableItemRowProps & { isUpdateDeferred: boolean }) {
  const deferredItem = useDeferredValue(item)
  return <SwipeableCard item={isUpdateDeferred ? deferredItem : item} actions={actions} />
}

const SwipeableCard = memo(({ item, actions }: SwipeableItemRowProps) => {
  const { t } = useTranslation()
  const styles = useStyles()
  const swipe = useSwipe(item.id, 2 * ACTION_WIDTH)

  function handlePress() {
    if (!swipe.isSwiped) actions.onOpen(item)
    else if (!swipe.wasLastTouchDragged()) swipe.close()
  }

  function renderSwipeActions() {
    const swipeActions = [
      { name: 'edit', icon: 'pencil-outline', runAction: actions.onEdit },
      { name: 'delete', icon: 'trash-can-outline', runAction: actions.onRemove },
    ] as const
    return (
      <View style={styles.actions}>
        {swipeActions.map(({ name, icon, runAction }) => (
          <Touchable
            key={name}
            onPress={() => {
              swipe.close()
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
      <GestureDetector gesture={swipe.gesture} touchAction="pan-y">
        <View collapsable={false}>
          {swipe.isSwiped && renderSwipeActions()}
          <Animated.View style={[styles.foreground, swipe.style]}>
            <Touchable onPress={handlePress} style={styles.summary}>
              <ItemSummary item={item} />
            </Touchable>
          </Animated.View>
        </View>
      </GestureDetector>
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
  prompt: { paddingHorizontal: spacing.card },
  actions: { position: 'absolute', top: 0, right: 0, bottom: 0, flexDirection: 'row' },
  action: { width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  edit: { backgroundColor: colors.primary },
  delete: { backgroundColor: colors.danger },
}))
