import * as v from 'valibot'
import {
  deletePurchaseEntries,
  insertPurchaseEntries,
  listPurchaseEntries,
  PurchaseNameSchema,
  type BuyLine,
  type PurchaseEntry,
} from '@/entities/purchase-entry'
import { toIsoDateTime } from '@/shared/lib/date'
import { normalizeText } from '@/shared/lib/text'
import { createUuid } from '@/shared/lib/uuid'
import type { AppServices } from '@/shared/services'

type LineIdentity = Pick<PurchaseEntry, 'name' | 'medicineKey'>

function getIdentityKey({ name, medicineKey }: LineIdentity): string {
  return medicineKey ?? normalizeText(name)
}

/** A medicine or a typed text has at most one entry. A null `replacement` deletes it. */
function replaceEntry(
  { database }: AppServices,
  identity: LineIdentity,
  replacement: PurchaseEntry | null,
): Promise<void> {
  return database.runTransaction(async transaction => {
    const entries = await listPurchaseEntries(transaction)
    await deletePurchaseEntries(
      transaction,
      entries.filter(entry => getIdentityKey(entry) === getIdentityKey(identity)),
    )
    if (replacement) await insertPurchaseEntries(transaction, [replacement])
  })
}

function createEntry(
  { clock }: AppServices,
  { name, medicineKey }: LineIdentity,
  dismissedShortageId: string | null,
): PurchaseEntry {
  return {
    id: createUuid(),
    name: v.parse(PurchaseNameSchema, name),
    medicineKey,
    dismissedShortageId,
    createdAt: toIsoDateTime(clock.getTimestamp()),
  }
}

export async function addBuyLine(services: AppServices, identity: LineIdentity): Promise<void> {
  await replaceEntry(services, identity, createEntry(services, identity, null))
}

export async function dismissBuyLine(services: AppServices, line: BuyLine): Promise<void> {
  const { shortage } = line
  const dismissal = shortage && createEntry(services, shortage.item, shortage.id)
  await replaceEntry(services, line.entry ?? line.shortage.item, dismissal)
}

/** Undoes `dismissBuyLine`. */
export async function restoreBuyLine(services: AppServices, line: BuyLine): Promise<void> {
  await replaceEntry(services, line.entry ?? line.shortage.item, line.entry)
}

/** For a line that was bought under another name, such as "cough syrup". */
export function deleteBuyLine({ database }: AppServices, entryId: string): Promise<void> {
  return database.runTransaction(transaction =>
    deletePurchaseEntries(transaction, [{ id: entryId }]),
  )
}
