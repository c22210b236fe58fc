import { useStore } from 'zustand'
import type { PermissionStatus, PlatformName } from '@/shared/ports'
import type { PermissionName } from '../fakes/deviceState'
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
  const { isOnline, languageCode, permissions, platform } = useStore(device.store)
  const { previewDevice } = window

  function changePermission(name: PermissionName, status: PermissionStatus) {
    setPermissionStatus(device.store, name, status)
    device.lifecycle.enterForeground()
  }

  function changePlatform(nextPlatform: PlatformName) {
    device.store.setState({ platform: nextPlatform })
    // The app reads the platform once, at launch.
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
        onChange={changePlatform}
      />
      <SelectField<string>
        label="Language"
        value={languageCode}
        optionLabels={{ en: 'English', pl: 'Polski' }}
        onChange={previewDevice.setLanguage}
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
