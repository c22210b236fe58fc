import { Chip } from '../controls/Chip'
import type { Option } from '../pickers/OptionList'
import { usePickers } from '../pickers/usePickers'
import type { IconName } from '../primitives/Icon'
import type { FieldProps } from './FieldFrame'
import { PickerField } from './PickerField'

interface SelectProps<Value> {
  label: string
  options: readonly Option<Value>[]
  value: NoInfer<Value> | null
  onChange: (value: NoInfer<Value>) => void
}

function useSelect<Value>({ label, options, value, onChange }: SelectProps<Value>) {
  const { pickOption } = usePickers()
  return {
    selectedLabel: options.find(option => option.value === value)?.label,
    async openPicker() {
      const option = await pickOption({ title: label, options, value })
      if (option) onChange(option.value)
    },
  }
}

export function SelectField<Value>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectProps<Value> & FieldProps) {
  const { selectedLabel, openPicker } = useSelect({
    label: fieldProps.label,
    options,
    value,
    onChange,
  })
  return <PickerField {...fieldProps} valueText={selectedLabel} onPress={openPicker} />
}

/**
 * Without `icon` it is a filter: it shows `label` while `value` is null and is highlighted
 * otherwise. With `icon` it shows a setting that always has a value, such as a sort order.
 */
export function SelectChip<Value>({ icon, ...props }: SelectProps<Value> & { icon?: IconName }) {
  const { selectedLabel, openPicker } = useSelect(props)
  const valueText = props.value === null ? undefined : selectedLabel
  return (
    <Chip
      label={valueText ?? props.label}
      aria-label={valueText && `${props.label}: ${valueText}`}
      icon={icon}
      trailingIcon={icon ? undefined : 'chevron-down'}
      isSelected={!icon && !!valueText}
      onPress={openPicker}
    />
  )
}
