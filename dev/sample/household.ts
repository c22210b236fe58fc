import type { TimeOfDay } from '@/shared/lib/date'
import type { Hundredths } from '@/shared/lib/quantity'

export interface SampleCourse {
  personName: string
  times: TimeOfDay[]
  doseText: string
  quantity: Hundredths
  daysSinceStart: number
  doseCount?: number
  useCalendar?: boolean
  /** Every other dose that is over was taken. */
  skippedDoseNumber?: number
  unconfirmedDoseNumber?: number
}

export interface SampleMedicine {
  /** The first product with this name in the fake register's report. */
  productName: string
  /** Rounded up to the end of a month unless `hasExactExpiryDay`. */
  daysUntilExpiry: number
  hasExactExpiryDay?: boolean
  packCount?: number
  usedUnitCount?: Hundredths
  dosageNote?: string
  course?: SampleCourse
}

export const SAMPLE_MEDICINES: SampleMedicine[] = [
  { productName: 'Dolvira dla dzieci', daysUntilExpiry: -31 },
  { productName: 'Alerzyna', daysUntilExpiry: 17, hasExactExpiryDay: true, usedUnitCount: 400 },
  { productName: 'Paracetamol X', daysUntilExpiry: 130, packCount: 2, usedUnitCount: 200 },
  { productName: 'Grypolen Max', daysUntilExpiry: 280, dosageNote: '1 sachet in hot water' },
  { productName: 'Artrodelm Żel', daysUntilExpiry: 610 },
  { productName: 'Nosalen', daysUntilExpiry: 700, packCount: 0 },
  {
    productName: 'Glikoren 500',
    daysUntilExpiry: 580,
    usedUnitCount: 2300,
    course: {
      personName: 'Mum',
      times: ['08:00', '20:00'],
      doseText: '1 tablet, with food',
      quantity: 100,
      daysSinceStart: 13,
      useCalendar: true,
      skippedDoseNumber: 12,
      unconfirmedDoseNumber: 20,
    },
  },
  {
    productName: 'Bisovera',
    daysUntilExpiry: 450,
    usedUnitCount: 700,
    course: {
      personName: 'Mum',
      times: ['08:00'],
      doseText: '½ tablet',
      quantity: 50,
      daysSinceStart: 13,
    },
  },
  {
    productName: 'Kardisal',
    daysUntilExpiry: 520,
    usedUnitCount: 1300,
    course: {
      personName: 'Mum',
      times: ['20:00'],
      doseText: '1 tablet',
      quantity: 100,
      daysSinceStart: 13,
    },
  },
  {
    productName: 'Amoksilen',
    daysUntilExpiry: 400,
    usedUnitCount: 900,
    course: {
      personName: 'Child',
      times: ['06:00', '14:00', '22:00'],
      doseText: '1 capsule',
      quantity: 100,
      daysSinceStart: 3,
      doseCount: 21,
    },
  },
  {
    productName: 'Tussiborin',
    daysUntilExpiry: 330,
    usedUnitCount: 5000,
    course: {
      personName: 'Child',
      times: ['09:00', '16:00'],
      doseText: '5 ml',
      quantity: 500,
      daysSinceStart: 12,
      doseCount: 10,
    },
  },
]
