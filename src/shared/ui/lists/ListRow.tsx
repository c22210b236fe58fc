import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { SPACING, type Tone } from '@/shared/theme'
import { SwitchTrack, type SwitchProps } from '../controls/Switch'
import { Column } from '../primitives/Flex'
import { Icon, type IconName } from '../primitives/Icon'
import { Text } from '../primitives/Text'
import { Touchable } from '../primitives/Touchable'

interface ListRowProps {
  title: string
  detail?: string | null
  icon?: IconName
  /** Colours the icon; `danger` colours the title too. */
  tone?: Tone
  /** Replaces the chevron. It may be a control only when the row has no `onPress`. */
  trailing?: ReactNode
  onPress?: () => void
  isDisabled?: boolean
  role?: 'button' | 'switch' | 'radio'
  isChecked?: boolean
}

export function ListRow({
  title,
  detail,
  icon,
  tone = 'primary',
  onPress,
  trailing = onPress && <Icon name="chevron-right" color="secondary" />,
  isDisabled,
  role = 'button',
  isChecked,
}: ListRowProps) {
  const content = (
    <>
      {icon && <Icon name={icon} color={tone} />}
      <Column gap="none" isFlexible>
        <Text color={tone === 'danger' ? 'danger' : 'text'}>{title}</Text>
        {!!detail && (
          <Text variant="detail" color="secondary">
            {detail}
          </Text>
        )}
      </Column>
      {trailing}
    </>
  )
  if (!onPress) return <View style={styles.row}>{content}</View>
  return (
    <Touchable
      role={role}
      aria-label={title}
      accessibilityHint={detail ?? undefined}
      aria-checked={isChecked}
      isDisabled={isDisabled}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  )
}

type SwitchRowProps = SwitchProps & Pick<ListRowProps, 'detail' | 'icon'>

export function SwitchRow({ label, value, onChange, ...props }: SwitchRowProps) {
  return (
    <ListRow
      {...props}
      role="switch"
      title={label}
      isChecked={value}
      trailing={<SwitchTrack isOn={value} />}
      onPress={() => onChange(!value)}
    />
  )
}

interface RadioRowProps extends Pick<ListRowProps, 'detail' | 'icon' | 'tone' | 'isDisabled'> {
  label: string
  isSelected: boolean
  onPress: () => void
}

export function RadioRow({ label, isSelected, ...props }: RadioRowProps) {
  return (
    <ListRow
      {...props}
      role="radio"
      title={label}
      isChecked={isSelected}
      trailing={
        <Icon
          name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          color={isSelected ? 'primary' : 'secondary'}
        />
      }
    />
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.card,
    minHeight: 52,
    paddingVertical: SPACING.sm,
  },
})
