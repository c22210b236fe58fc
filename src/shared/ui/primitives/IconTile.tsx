import { StyleSheet, View } from 'react-native'
import { RADIUS, useTheme, type Tone } from '@/shared/theme'
import { Icon, type IconName } from './Icon'

interface IconTileProps {
  icon: IconName
  tone?: Tone
  size?: number
  isRound?: boolean
}

export function IconTile({ icon, tone = 'primary', size = 50, isRound }: IconTileProps) {
  const backgroundColor = useTheme().colors[`${tone}Tint`]
  return (
    <View
      style={[styles.tile, isRound && styles.round, { width: size, height: size, backgroundColor }]}
    >
      <Icon name={icon} size={size / 2} color={tone} />
    </View>
  )
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.control },
  round: { borderRadius: RADIUS.round },
})
