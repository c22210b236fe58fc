import type { ReactNode } from 'react'
import { View } from 'react-native'
import { createStyles, type Tone } from '@/shared/theme'
import { SwitchTrack, type SwitchProps } from '../controls/Switch'
import { Decoration } from '../primitives/Decoration'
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
  const styles = useStyles()
  const content = (
    <>
      {icon && (
        <Decoration>
          <Icon name={icon} color={tone} />
        </Decoration>
      )}
      <Column gap="none" style={styles.texts}>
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
  // The detail of an option can decide the choice, and users can turn hints off.
  const isDetailInName = role === 'radio' && !!detail
  return (
    <Touchable
      role={role}
      aria-label={isDetailInName ? `${title}, ${detail}` : title}
      accessibilityHint={isDetailInName ? undefined : (detail ?? undefined)}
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

const useStyles = createStyles(({ spacing, hasLargeText }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'flex-end',
    alignItems: 'center',
    columnGap: spacing.card,
    minHeight: 52,
    paddingVertical: spacing.sm,
  },
  // A trailing control that leaves less than this moves to its own line.
  texts: { flexGrow: 1, flexBasis: hasLargeText ? '75%' : '50%' },
}))
