import { Column, Row } from '../primitives/Flex'
import { Icon, type IconName } from '../primitives/Icon'
import { Text } from '../primitives/Text'
import { Touchable } from '../primitives/Touchable'
import { FieldFrame, useFieldStyles, type FieldProps } from './FieldFrame'

interface PickerFieldProps extends FieldProps {
  valueText?: string | null
  icon?: IconName
  onPress: () => void
}

/** Looks like a `TextField` and opens a picker. */
export function PickerField({
  label,
  valueText,
  icon = 'chevron-down',
  onPress,
  ...frameProps
}: PickerFieldProps) {
  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={valueText ? `${label}: ${valueText}` : label}
        onPress={onPress}
        style={useFieldStyles().body}
      >
        <Row>
          <Column gap="none" isFlexible>
            <Text
              variant={valueText ? 'caption' : 'body'}
              color={frameProps.error ? 'danger' : 'secondary'}
            >
              {label}
            </Text>
            {!!valueText && <Text>{valueText}</Text>}
          </Column>
          <Icon name={icon} size={22} color="secondary" />
        </Row>
      </Touchable>
    </FieldFrame>
  )
}
