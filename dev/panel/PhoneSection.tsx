import { useStore } from 'zustand'
import type { PermissionStatus } from '@/shared/ports'
import type { FakeDeviceState, PermissionName } from '../fakes/deviceState'
import { setPermissionStatus } from '../fakes/fakePermissionGate'
import { CheckboxField, SelectField } from './fields'
import { Section, type DeviceProps } from './Section'

const PROMPTED_PERMISSIONS: [PermissionName, string][] = [
  ['camera', 'Camera permission'],
  ['notifications', 'Notification permission'],
  ['calendar', 'Calendar permission'],
]

const STATUS_LABELS: Record<PermissionStatus, string> = {
  undetermined: 'Not asked yet',
  granted: 'Granted',
  denied: 'Denied',
}

export function PhoneSection({ device }: DeviceProps) {
  const { fontScale, isOnline, languageCode, permissions, platform } = useStore(device.store)
  const { previewDevice } = window

  function changePermission(name: PermissionName, status: PermissionStatus) {
    setPermissionStatus(device.store, name, status)
    device.lifecycle.enterForeground()
  }

  /** For the settings that are read once, at launch. */
  function relaunchApp(settings: Partial<FakeDeviceState>) {
    device.store.setState(settings)
    location.reload()
  }

  return (
    <Section title="Phone">
      <CheckboxField
        label="Online"
        value={isOnline}
        onChange={value => device.network.setOnline(value)}
      />
      <SelectField
        label="Platform"
        value={platform}
        optionLabels={{ android: 'Android', ios: 'iOS' }}
        onChange={value => relaunchApp({ platform: value })}
      />
      <SelectField<string>
        label="Language"
        value={languageCode}
        optionLabels={{ en: 'English', pl: 'Polski' }}
        onChange={previewDevice.setLanguage}
      />
      <SelectField<string>
        label="Text size"
        value={String(fontScale)}
        optionLabels={{ 1: '100%', 2: '200%' }}
        onChange={value => relaunchApp({ fontScale: Number(value) })}
      />
      {PROMPTED_PERMISSIONS.map(([name, label]) => (
        <SelectField
          key={name}
          label={label}
          value={permissions[name]}
          optionLabels={STATUS_LABELS}
          onChange={status => changePermission(name, status)}
        />
      ))}
      {platform === 'android' && (
        <CheckboxField
          label="Exact alarms"
          value={permissions.exactAlarms === 'granted'}
          onChange={isGranted => device.setPermission('exactAlarms', isGranted)}
        />
      )}
    </Section>
  )
}
