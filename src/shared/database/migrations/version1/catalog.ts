export const CATALOG_SCHEMA: string[] = []
