export const DOSE_RECORD_SCHEMA: string[] = []
