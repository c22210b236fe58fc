import { CABINET_SCHEMA } from './cabinet'
import { CATALOG_SCHEMA } from './catalog'
import { DEVICE_SCHEMA } from './device'
import { DOSE_RECORD_SCHEMA } from './doseRecords'
import { PURCHASE_SCHEMA } from './purchases'
import { REMINDER_SCHEMA } from './reminders'
import { SETTINGS_SCHEMA } from './settings'

export const VERSION_1 = [
  ...SETTINGS_SCHEMA,
  ...CATALOG_SCHEMA,
  ...CABINET_SCHEMA,
  ...REMINDER_SCHEMA,
  ...DOSE_RECORD_SCHEMA,
  ...DEVICE_SCHEMA,
  ...PURCHASE_SCHEMA,
]
