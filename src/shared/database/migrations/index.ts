import { VERSION_1 } from './version1'

/** The statements at index N take `user_version` from N to N + 1. A released entry never changes. */
export const MIGRATIONS: readonly (readonly string[])[] = [VERSION_1]
