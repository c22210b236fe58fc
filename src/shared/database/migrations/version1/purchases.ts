export const PURCHASE_SCHEMA: string[] = []
