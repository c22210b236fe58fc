import { minBy, sortBy } from 'es-toolkit'
import { toIsoDateTime, type IsoDateTime } from '@/shared/lib/date'
import {
  MAX_PENDING_NOTIFICATIONS,
  type DoseActionId,
  type LocalNotification,
  type NotificationEvent,
  type NotificationLabels,
  type Notifier,
} from '@/shared/ports'
import type { FakeDeviceStore, PendingNotification } from './deviceState'
import type { FakeClock } from './fakeClock'
import type { FakeLifecycle } from './fakeLifecycle'
import { FakePermissionGate } from './fakePermissionGate'
import { ListenerSet } from './listenerSet'

interface NotifierWrite {
  method: 'schedule' | 'display' | 'cancelPending' | 'cancelDisplayed' | 'cancelAll'
  ids: readonly string[]
}

export class FakeNotifier extends FakePermissionGate implements Notifier {
  readonly writes: NotifierWrite[] = []
  /** Every notification that made a sound, in order. */
  readonly alerts: (LocalNotification & { shownAt: IsoDateTime })[] = []
  /** How late an alarm fires that was set without the exact alarm permission. */
  inexactAlarmDelayMs = 0
  private readonly listeners = new ListenerSet<NotificationEvent>()
  private readonly clock: FakeClock
  private readonly lifecycle: FakeLifecycle

  constructor(store: FakeDeviceStore, clock: FakeClock, lifecycle: FakeLifecycle) {
    super(store, 'notifications')
    this.clock = clock
    this.lifecycle = lifecycle
  }

  async configure(notificationLabels: NotificationLabels) {
    this.store.setState({ notificationLabels })
  }

  async hasExactAlarmPermission() {
    return !this.isAndroid || this.store.getState().permissions.exactAlarms === 'granted'
  }

  async schedule(notification: LocalNotification) {
    const { id, fireAt } = notification
    this.assertConfigured()
    if (!(Date.parse(fireAt) > this.clock.getTimestamp())) {
      throw new Error(`fireAt must be in the future, received ${fireAt}`)
    }
    const alarm = (await this.hasExactAlarmPermission()) ? 'exact' : 'inexact'
    const otherRows = this.pendingRows.filter(row => row.notification.id !== id)
    if (otherRows.filter(row => row.alarm !== 'none').length >= MAX_PENDING_NOTIFICATIONS) {
      throw new Error(`Cannot schedule ${id}: ${MAX_PENDING_NOTIFICATIONS} are already pending`)
    }
    this.writes.push({ method: 'schedule', ids: [id] })
    this.pendingRows = [...otherRows, { notification, alarm }]
  }

  async display(notification: LocalNotification, { isSilent }: { isSilent: boolean }) {
    this.assertConfigured()
    this.writes.push({ method: 'display', ids: [notification.id] })
    if (this.permissionStatus !== 'granted') return
    // Android can silence only the replacement of a notification that is still on screen.
    const { displayedNotifications } = this.store.getState()
    const isReplacement = displayedNotifications.some(({ id }) => id === notification.id)
    this.showNotification(notification, isSilent && (isReplacement || !this.isAndroid))
    if (this.isAndroid) this.listeners.emit({ type: 'delivered', notification })
  }

  async cancelPending(ids: readonly string[]) {
    this.writes.push({ method: 'cancelPending', ids })
    this.pendingRows = this.pendingRows.filter(row => !ids.includes(row.notification.id))
  }

  async cancelDisplayed(ids: readonly string[]) {
    this.writes.push({ method: 'cancelDisplayed', ids })
    this.removeDisplayed(ids)
  }

  async cancelAll() {
    this.writes.push({ method: 'cancelAll', ids: [] })
    this.store.setState({ pendingNotifications: [], displayedNotifications: [] })
  }

  async listPendingNotifications() {
    return sortBy(
      this.pendingRows.map(row => row.notification),
      ['fireAt'],
    )
  }

  async listDisplayedNotifications() {
    return [...this.store.getState().displayedNotifications]
  }

  subscribe(listener: (event: NotificationEvent) => Promise<void>) {
    return this.listeners.subscribe(listener)
  }

  /**
   * Fires the alarms that are due by `endTimestamp` in time order, moving the clock forward to
   * each. Alarms that the app sets in response fire too.
   */
  async deliverDueNotifications(endTimestamp: number): Promise<void> {
    for (;;) {
      const nextRow = minBy(this.pendingRows, row => this.getAlarmTimestamp(row))
      if (!nextRow) return
      const alarmTimestamp = this.getAlarmTimestamp(nextRow)
      if (alarmTimestamp > endTimestamp) return
      if (alarmTimestamp > this.clock.getTimestamp()) this.clock.setTime(alarmTimestamp)
      await this.deliverNotification(nextRow.notification.id)
    }
  }

  /** Fires one pending notification now, whatever its `fireAt`. */
  async deliverNotification(id: string): Promise<void> {
    const notification = this.pendingRows.find(row => row.notification.id === id)?.notification
    if (!notification) throw new Error(`id must name a pending notification, received ${id}`)

    // Android deletes the row only after posting the event, and never when permission is missing.
    const firedRow: PendingNotification = { notification, alarm: 'none' }
    const otherRows = this.pendingRows.filter(row => row.notification.id !== id)
    this.pendingRows = this.isAndroid ? [...otherRows, firedRow] : otherRows
    if (this.permissionStatus !== 'granted') return

    this.showNotification(notification, false)
    if (this.isAndroid || this.lifecycle.isInForeground) {
      await this.listeners.emit({ type: 'delivered', notification })
    }
    this.pendingRows = this.pendingRows.filter(row => row !== firedRow)
  }

  async pressNotification(notification: LocalNotification): Promise<void> {
    await this.emitUserEvent({ type: 'pressed', notification })
    await this.lifecycle.enterForeground()
  }

  /** On iOS an action opens the app. */
  async pressAction(notification: LocalNotification, actionId: DoseActionId): Promise<void> {
    await this.emitUserEvent({ type: 'action', actionId, notification })
    if (!this.isAndroid) await this.lifecycle.enterForeground()
  }

  dismissNotification(notification: LocalNotification): Promise<void> {
    return this.emitUserEvent({ type: 'dismissed', notification })
  }

  dropPendingNotifications(): void {
    this.pendingRows = []
  }

  /** Android after a force stop or a revoked exact alarm permission: rows stay but never fire. */
  dropAlarms(): void {
    this.pendingRows = this.pendingRows.map(row => ({ ...row, alarm: 'none' }))
  }

  private get isAndroid() {
    return this.store.getState().platform === 'android'
  }

  private get pendingRows() {
    return this.store.getState().pendingNotifications
  }

  private set pendingRows(pendingNotifications: PendingNotification[]) {
    this.store.setState({ pendingNotifications })
  }

  private getAlarmTimestamp({ notification, alarm }: PendingNotification) {
    const delayMs = { exact: 0, inexact: this.inexactAlarmDelayMs, none: Infinity }[alarm]
    return Date.parse(notification.fireAt) + delayMs
  }

  private assertConfigured() {
    if (!this.store.getState().notificationLabels) {
      throw new Error('configure must be called before schedule or display')
    }
  }

  private showNotification(notification: LocalNotification, isSilent: boolean) {
    this.removeDisplayed([notification.id])
    this.store.setState(state => ({
      displayedNotifications: [...state.displayedNotifications, notification],
    }))
    const shownAt = toIsoDateTime(this.clock.getTimestamp())
    if (!isSilent) this.alerts.push({ ...notification, shownAt })
  }

  private removeDisplayed(ids: readonly string[]) {
    this.store.setState(state => ({
      displayedNotifications: state.displayedNotifications.filter(({ id }) => !ids.includes(id)),
    }))
  }

  private emitUserEvent(event: NotificationEvent) {
    this.removeDisplayed([event.notification.id])
    return this.listeners.emit(event)
  }
}
