export const DEVICE_SCHEMA: string[] = []
