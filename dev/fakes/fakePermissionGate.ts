import type { PermissionGate, PermissionStatus } from '@/shared/ports'
import type { FakeDeviceStore, PermissionName } from './deviceState'

export function setPermissionStatus(
  store: FakeDeviceStore,
  name: PermissionName,
  status: PermissionStatus,
): void {
  store.setState(({ permissions }) => ({ permissions: { ...permissions, [name]: status } }))
}

export class FakePermissionGate implements PermissionGate {
  /** The user's answer to the system prompt. */
  promptResult: PermissionStatus = 'granted'
  protected readonly store: FakeDeviceStore
  private readonly permissionName: PermissionName

  constructor(store: FakeDeviceStore, permissionName: PermissionName) {
    this.store = store
    this.permissionName = permissionName
  }

  protected get permissionStatus(): PermissionStatus {
    return this.store.getState().permissions[this.permissionName]
  }

  async getPermission() {
    return this.permissionStatus
  }

  async requestPermission() {
    if (this.permissionStatus === 'undetermined') {
      setPermissionStatus(this.store, this.permissionName, this.promptResult)
    }
    return this.permissionStatus
  }
}
