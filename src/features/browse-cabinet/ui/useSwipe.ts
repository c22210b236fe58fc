import { useRecyclingState } from '@shopify/flash-list'
import { useCallback, useLayoutEffect, useMemo } from 'react'
import { usePanGesture, type PanGestureConfig } from 'react-native-gesture-handler'
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

const ACTIVATION_DISTANCE = 10
/** A released row settles on the side that it would reach in this time. */
const PROJECTION_SECONDS = 0.05

/**
 * Lets a list row slide left by `distance`. `ReanimatedSwipeable` and its `Pressable` would create
 * three gesture handlers and six animated views for each row; this needs one of each.
 */
export function useSwipe(itemId: string, distance: number) {
  const offset = useSharedValue(0)
  const isTouchDragged = useSharedValue(false)
  // The list reuses a row for another item, which must not inherit the open state.
  const [isSwiped, setIsSwiped] = useRecyclingState(false, [itemId])
  useLayoutEffect(() => (isSwiped ? () => offset.set(0) : undefined), [isSwiped, offset])

  const animateOffset = useCallback(
    (targetOffset: number) => {
      'worklet'
      offset.set(
        withTiming(targetOffset, { duration: 160 }, isFinished => {
          if (isFinished && targetOffset === 0) scheduleOnRN(setIsSwiped, false)
        }),
      )
    },
    [offset, setIsSwiped],
  )

  // A new object would reconfigure the native handler each time the row is reused.
  const gestureConfig = useMemo<PanGestureConfig>(
    () => ({
      activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
      onBegin: () => {
        'worklet'
        isTouchDragged.set(false)
      },
      onActivate: () => {
        'worklet'
        isTouchDragged.set(true)
        scheduleOnRN(setIsSwiped, true)
      },
      onUpdate: ({ changeX }) => {
        'worklet'
        offset.set(clamp(offset.get() + changeX, -distance, 0))
      },
      onDeactivate: ({ velocityX }) => {
        'worklet'
        animateOffset(offset.get() + velocityX * PROJECTION_SECONDS < -distance / 2 ? -distance : 0)
      },
    }),
    [animateOffset, distance, isTouchDragged, offset, setIsSwiped],
  )

  return {
    isSwiped,
    gesture: usePanGesture(gestureConfig),
    style: useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] })),
    close: () => animateOffset(0),
    /** A drag with a mouse ends in a press too. */
    wasLastTouchDragged: () => isTouchDragged.get(),
  }
}
