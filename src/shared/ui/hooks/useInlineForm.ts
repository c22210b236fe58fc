import { valibotResolver } from '@hookform/resolvers/valibot'
import { useEffect } from 'react'
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form'
import type { GenericSchema } from 'valibot'
import { useAction } from './useAction'
import { useDiscardGuard } from './useDiscardGuard'

/** A form that stays on its screen, and is reset after each successful `saveValues`. */
export function useInlineForm<Input extends FieldValues, Output>(
  schema: GenericSchema<Input, Output>,
  defaultValues: NoInfer<DefaultValues<Input>>,
  saveValues: (values: Output) => Promise<void>,
) {
  const { control, formState, handleSubmit, reset } = useForm({
    resolver: valibotResolver(schema),
    defaultValues,
  })
  const [submitForm] = useAction(() => handleSubmit(saveValues)())
  useDiscardGuard(formState)

  useEffect(() => {
    if (formState.isSubmitSuccessful) reset()
  }, [formState.isSubmitSuccessful, reset])

  return { control, submitForm }
}
