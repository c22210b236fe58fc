/** Version 4 UUID. Hermes has no `crypto`; ids need to be unique, not unpredictable. */
export function createUuid(): string {
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, placeholder => {
    const digit = Math.floor(Math.random() * 16)
    return (placeholder === 'x' ? digit : 8 + (digit % 4)).toString(16)
  })
}
