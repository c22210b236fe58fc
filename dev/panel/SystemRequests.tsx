import { useStore } from 'zustand'
import type { SystemSettingsPage } from '@/shared/ports'
import { Section, type DeviceProps } from './Section'

const SETTINGS_PAGE_TITLES: Record<SystemSettingsPage, string> = {
  app: 'App permissions',
  notifications: 'Notifications',
  exactAlarms: 'Alarms and reminders',
  battery: 'Battery optimization',
}

/** Shows what would have opened outside the app on a phone. */
export function SystemRequests({ device }: DeviceProps) {
  const { store } = device.systemUi
  const { openedSettingsPages, sharedTexts } = useStore(store)
  const settingsPage = openedSettingsPages.at(-1)
  const sharedText = sharedTexts.at(-1)
  if (!settingsPage && !sharedText) return null

  return (
    <Section title="Opened by the app">
      {settingsPage && <p role="status">System settings: {SETTINGS_PAGE_TITLES[settingsPage]}</p>}
      {sharedText && <p role="status">{`Share sheet:\n${sharedText}`}</p>}
      <button onClick={() => store.setState({ openedSettingsPages: [], sharedTexts: [] })}>
        Clear
      </button>
    </Section>
  )
}
