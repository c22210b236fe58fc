import { valibotResolver } from '@hookform/resolvers/valibot'
import { useForm, type UseFormReturn } from 'react-hook-form'
import { useFormatter } from '@/shared/i18n'
import { useToday } from '@/shared/services'
import type { CabinetItem } from './cabinetItem'
import {
  createItemDetailsSchema,
  toItemFormValues,
  type ItemDetails,
  type ItemFormValues,
} from './itemForm'

export type ItemForm = UseFormReturn<ItemFormValues, unknown, ItemDetails>

export function useItemForm(initialFields: Partial<CabinetItem>): ItemForm {
  return useForm({
    defaultValues: toItemFormValues(initialFields, useFormatter()),
    resolver: valibotResolver(createItemDetailsSchema(initialFields, useToday())),
  })
}
