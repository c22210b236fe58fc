import { StyleSheet, View } from 'react-native'
import { useHasElapsed } from '../hooks/useHasElapsed'

const DOUBLE_TAP_INTERVAL_MS = 300

/**
 * Covers its parent briefly after it mounts, so that the second half of a double tap does not press
 * the control that the first half brought under the finger. Change its `key` to restart it.
 */
export function DoubleTapGuard() {
  const isActive = !useHasElapsed(DOUBLE_TAP_INTERVAL_MS)
  return isActive && <View collapsable={false} style={StyleSheet.absoluteFill} />
}
