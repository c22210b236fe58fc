import moment from 'moment'
import { FIXTURE_GTINS } from '../../test/register/fixtureGtins'

/** Codes of the default fake register's products, with expiry dates relative to `timestamp`. */
export function listSamplePacks(timestamp: number) {
  function createGs1Payload(gtin: string, monthsUntilExpiry: number) {
    const expiryMonth = moment.utc(timestamp).add(monthsUntilExpiry, 'months').format('YYMM')
    return `010${gtin}17${expiryMonth}0010AB12`
  }

  return [
    {
      name: 'Paracetamol X',
      detail: 'Tablets',
      payload: createGs1Payload(FIXTURE_GTINS.paracetamol, 16),
    },
    {
      name: 'Febrinol',
      detail: 'Also paracetamol',
      payload: createGs1Payload(FIXTURE_GTINS.paracetamolOtherBrand, 20),
    },
    {
      name: 'Glikoren 500',
      detail: 'Prescription',
      payload: createGs1Payload(FIXTURE_GTINS.metformin, 19),
    },
    { name: 'Dolvira Duo', detail: 'EAN-13, no date', payload: FIXTURE_GTINS.combination },
    {
      name: 'Dolvira',
      detail: 'Past its date',
      payload: createGs1Payload(FIXTURE_GTINS.ibuprofen, -2),
    },
    { name: 'Supplement', detail: 'Not registered', payload: FIXTURE_GTINS.unregistered },
  ]
}
