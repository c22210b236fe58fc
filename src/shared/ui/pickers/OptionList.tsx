import { View } from 'react-native'
import { RadioRow } from '../lists/ListRow'
import type { IconName } from '../primitives/Icon'

export interface Option<Value> {
  value: Value
  label: string
  detail?: string
  icon?: IconName
}

export interface OptionListProps<Value> {
  options: readonly Option<Value>[]
  value: NoInfer<Value> | null
  onSelect: (option: Option<Value>) => void
}

/** Renders every option, so it suits a bounded list only. */
export function OptionList<Value>({ options, value, onSelect }: OptionListProps<Value>) {
  return (
    <View role="radiogroup">
      {options.map((option, index) => (
        <RadioRow
          key={index}
          label={option.label}
          detail={option.detail}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onSelect(option)}
        />
      ))}
    </View>
  )
}
