/** `undetermined` means that a request shows the system prompt. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined'

export interface PermissionGate {
  getPermission(): Promise<PermissionStatus>
  /** Shows the system prompt when the platform still allows it. Never rejects. */
  requestPermission(): Promise<PermissionStatus>
}
