import type { Page } from '@playwright/test'
import type { ParseKeys } from 'i18next'
import { FIXTURE_GTINS, type FakeRegisterServer } from '../../register'
import type { DeviceDriver } from '../fixtures'
import type { AppDriver } from './appDriver'

export type Tour = (context: {
  app: AppDriver
  page: Page
  device: DeviceDriver
  register: FakeRegisterServer
  /** Waits for the text of `expectedKey`, then examines what is displayed. */
  inspectScreen: (title: string, expectedKey: ParseKeys) => Promise<void>
}) => Promise<void>

/** A dose of the sample household is due at this time. */
export const TOUR_START_TIME = '2027-01-14T14:00'

/** A product of the fake register with long texts. */
export const LONG_MEDICINE = {
  catalogProductId: '100159',
  gtin: FIXTURE_GTINS.longName,
  name: 'Elektrolen z potasem 4 mmol/l roztwór do hemodializy/do hemofiltracji Borealis',
  strength: '(6,14 g + 0,298 g + 0,22 g + 0,102 g + 2,94 g + 1,1 g)/1000 ml',
  form: 'Roztwór do hemodializy / do hemofiltracji',
  manufacturer: 'Borealis Leki Sp. z o.o.',
}

export async function seedHousehold(device: DeviceDriver): Promise<void> {
  await device.loadSampleHousehold()
  await device.seedDatabase({
    items: [{ ...LONG_MEDICINE, id: 'long' }],
    reminders: [{ itemId: 'long', times: ['14:00'], personName: 'Child', startDate: '2027-01-14' }],
  })
}
