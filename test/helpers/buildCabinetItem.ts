import type { CabinetItem } from '@/entities/cabinet-item'
import { getMedicineKey } from '@/entities/catalog-product/model/medicineKey'
import { createUuid } from '@/shared/lib/uuid'

const CREATED_AT = '2026-01-01T00:00:00.000Z'

/** One sealed pack of 30 tablets. Items with equal name, strength and form share a medicine key. */
export function buildCabinetItem(overrides: Partial<CabinetItem> = {}): CabinetItem {
  const { name = 'Apap', strength = '500 mg', form = 'Tabletki powlekane' } = overrides
  return {
    id: createUuid(),
    catalogProductId: null,
    gtin: null,
    name,
    strength,
    form,
    manufacturer: null,
    activeSubstances: [],
    medicineKey: getMedicineKey({ name, strength, form }),
    expiryDate: '2030-12-31',
    packCount: 1,
    batch: null,
    dosageNote: null,
    photoPath: null,
    unit: 'tablet',
    unitsPerPack: 3000,
    usedUnitCount: 0,
    countedAt: CREATED_AT,
    countVersion: 0,
    openedDate: null,
    daysAfterOpening: null,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  }
}
