import { useCallback } from 'react'
import { View } from 'react-native'
import type { LabelledAction } from '../controls/Button'
import { ListRow } from '../lists/ListRow'
import type { IconName } from '../primitives/Icon'
import { useOverlay } from './overlayStore'

export interface MenuItem extends LabelledAction {
  icon: IconName
  detail?: string
  isDestructive?: boolean
}

/** Returns `showMenu`, which lists actions in a sheet and runs the chosen one once. */
export function useMenu() {
  const showOverlay = useOverlay()
  return useCallback(
    async ({ title, items }: { title: string; items: readonly MenuItem[] }) => {
      const chosenItem = await showOverlay<MenuItem>({
        kind: 'sheet',
        title,
        render: close => (
          <View>
            {items.map(item => (
              <ListRow
                key={item.label}
                title={item.label}
                detail={item.detail}
                icon={item.icon}
                tone={item.isDestructive ? 'danger' : 'primary'}
                trailing={null}
                onPress={() => close(item)}
              />
            ))}
          </View>
        ),
      })
      chosenItem?.onPress()
    },
    [showOverlay],
  )
}
