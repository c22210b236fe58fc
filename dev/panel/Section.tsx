import type { ReactNode } from 'react'
import type { FakeDevice } from '../fakes/fakeDevice'

export interface DeviceProps {
  device: FakeDevice
}

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  )
}
