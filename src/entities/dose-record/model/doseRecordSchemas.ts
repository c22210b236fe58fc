import * as v from 'valibot'
import { DoseQuantitySchema, DoseTextSchema, PersonNameSchema } from '@/entities/dose-reminder'
import { UNITS } from '@/shared/lib/quantity'
import {
  CountSchema,
  IdSchema,
  IsoDateSchema,
  IsoDateTimeSchema,
  RequiredTextSchema,
  TimeOfDaySchema,
} from '@/shared/lib/schemas'
import { DOSE_RECORD_STATUSES, type DoseRecord, type HistoryCutoff } from './doseRecord'

const StockDeductionSchema = v.object({
  itemId: IdSchema,
  quantity: DoseQuantitySchema,
  countVersion: CountSchema,
})

export const DoseRecordSchema: v.GenericSchema<unknown, DoseRecord> = v.pipe(
  v.object({
    id: IdSchema,
    reminderId: v.nullable(IdSchema),
    doseTimeId: v.nullable(IdSchema),
    date: IsoDateSchema,
    time: TimeOfDaySchema,
    status: v.picklist(DOSE_RECORD_STATUSES),
    takenAt: v.nullable(IsoDateTimeSchema),
    timeZone: RequiredTextSchema,
    itemId: IdSchema,
    medicineKey: RequiredTextSchema,
    medicineName: RequiredTextSchema,
    personName: v.nullable(PersonNameSchema),
    doseText: DoseTextSchema,
    quantity: v.nullable(DoseQuantitySchema),
    unit: v.nullable(v.picklist(UNITS)),
    deductions: v.array(StockDeductionSchema),
  }),
  v.forward(
    v.check(({ reminderId, doseTimeId }) => (reminderId === null) === (doseTimeId === null)),
    ['doseTimeId'],
  ),
  v.forward(
    v.check(({ status, takenAt }) => (status === 'taken') === (takenAt !== null)),
    ['takenAt'],
  ),
)

export const HistoryCutoffSchema: v.GenericSchema<unknown, HistoryCutoff> = v.object({
  reminderId: IdSchema,
  date: IsoDateSchema,
})
