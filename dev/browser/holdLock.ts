import { noop } from 'es-toolkit'

/** Resolves once this page or worker has the lock, and keeps it until that context ends. */
export function holdLock(name: string): Promise<void> {
  return new Promise(resolve => {
    navigator.locks.request(name, () => {
      resolve()
      return new Promise(noop)
    })
  })
}
