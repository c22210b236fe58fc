export const TEST_TIME_ZONE = 'Europe/Warsaw'

/** A Monday, before the first dose of the day. */
export const TEST_START_TIME = '2027-01-11T07:00'
