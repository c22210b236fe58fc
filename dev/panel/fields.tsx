import { useId } from 'react'

interface FieldProps<Value> {
  label: string
  value: Value
  onChange: (value: Value) => void
}

export function CheckboxField({ label, value, onChange }: FieldProps<boolean>) {
  return (
    <label className="field">
      {label}
      <input type="checkbox" checked={value} onChange={event => onChange(event.target.checked)} />
    </label>
  )
}

export function SelectField<Value extends string>({
  label,
  value,
  optionLabels,
  onChange,
}: FieldProps<Value> & { optionLabels: Record<Value, string> }) {
  const id = useId()
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      <select id={id} value={value} onChange={event => onChange(event.target.value as Value)}>
        {!(value in optionLabels) && <option>{value}</option>}
        {Object.entries<string>(optionLabels).map(([optionValue, optionLabel]) => (
          <option key={optionValue} value={optionValue}>
            {optionLabel}
          </option>
        ))}
      </select>
    </div>
  )
}
