import { isEqual } from 'es-toolkit'
import {
  countRemainingAndTakenTablets,
  expectDeviceToMatchReminders,
  expectNoOrphans,
  expectStoresToMatchTables,
  readNotificationsAndEvents,
  readPersistentState,
} from './deviceInspection'
import { createFaultFixture, INITIAL_TABLET_COUNT } from './faultFixture'
import { runFlow, WRITE_FLOWS } from './writeFlows'

const READ_CALL_PATTERN = /^\w+\.(get|list|find|has|read|execute\s+SELECT\b)/

function listEffects(portCall) {
  // A kill at a read leaves the same state as one before the next write, which is tested.
  if (READ_CALL_PATTERN.test(portCall)) return ['fail']
  // By its contract, `requestPermission` never rejects.
  if (portCall.endsWith('.requestPermission')) return ['kill-before', 'kill-after']
  return ['fail', 'kill-before', 'kill-after']
}

test.each(Object.entries(WRITE_FLOWS))(
  '%s: a fault at any port call leaves the change whole or absent, as reported',
  async (_name, flow) => {
    const fixture = await createFaultFixture()
    const { app, item } = fixture
    await flow.prepare?.(fixture)
    await app.restart()
    const restoreSnapshot = await app.createSnapshot()
    const unchangedState = await readPersistentState(app)

    async function launchFromSnapshot() {
      await restoreSnapshot()
      await app.restart({ isHeadless: flow.isHeadless })
      app.process.portCalls.length = 0
    }

    await launchFromSnapshot()
    expect(await runFlow(flow, fixture)).toBe('success')
    const { portCalls } = app.process
    const changedState = await readPersistentState(app)
    expect(changedState).not.toEqual(unchangedState)
    expect(await countRemainingAndTakenTablets(app, item.medicineKey)).toBe(
      flow.expectedTabletCount ?? INITIAL_TABLET_COUNT,
    )
    await expectNoOrphans(app)
    await expectDeviceToMatchReminders(app)

    async function expectWholeOrAbsent(fault) {
      await launchFromSnapshot()
      const faultStatus = app.process.injectFault(fault)
      const outcome = await runFlow(flow, fixture)
      const reportedState = { success: changedState, failure: unchangedState }[outcome]
      expect(faultStatus.isTriggered).toBe(true)

      if (!app.process.isKilled && !flow.isHeadless) {
        await app.device.lifecycle.enterForeground()
        await expectStoresToMatchTables(app)
        expect(reportedState).toMatchObject(readNotificationsAndEvents(app))
      }

      await app.restart()
      const state = await readPersistentState(app)
      expect(state).toEqual(
        reportedState ?? (isEqual(state, unchangedState) ? unchangedState : changedState),
      )
      await expectNoOrphans(app)
    }

    for (const [index, portCall] of portCalls.entries()) {
      for (const effect of listEffects(portCall)) {
        await expectWholeOrAbsent({ effect, callNumber: index + 1 }).catch(cause => {
          throw new Error(`Failed with ${effect} at call ${index + 1}, ${portCall}`, { cause })
        })
      }
    }
  },
)
