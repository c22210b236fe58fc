import { isEqual } from 'es-toolkit'
import fc from 'fast-check'
import {
  expectDeviceToMatchReminders,
  expectNoOrphans,
  expectStoresToMatchTables,
  readPersistentState,
} from './deviceInspection'
import { createFaultFixture } from './faultFixture'
import { runFlow, WRITE_FLOWS } from './writeFlows'

const BACKGROUND_FLOW_NAMES = [
  'press Taken with the app closed',
  'press Snooze with the app closed',
]
const FOREGROUND_FLOW_NAMES = [
  'edit an item and replace its photo',
  'mark one of two packs as opened',
  'edit a reminder',
  'record a dose',
  'delete a reminder',
  'delete an item and its reminders',
  'restore a backup',
  'delete all data',
]

/** Delays are counted in microtasks, so that a seed always gives the same interleaving. */
async function waitForTicks(tickCount) {
  for (let tick = 0; tick < tickCount; tick++) await null
}

const tickCountArbitrary = fc.constantFrom(0, 0, 0, 10, 100, 1000)

test.each(
  BACKGROUND_FLOW_NAMES.flatMap(name => FOREGROUND_FLOW_NAMES.map(otherName => [name, otherName])),
)('racing "%s" and "%s" gives the result of one serial order', async (name, otherName) => {
  const flows = [WRITE_FLOWS[name], WRITE_FLOWS[otherName]]
  const fixture = await createFaultFixture()
  const { app } = fixture
  for (const flow of flows) await flow.prepare?.(fixture)
  await app.waitUntilIdle()
  const restoreSnapshot = await app.createSnapshot()

  const serialStates = []
  for (const orderedFlows of [flows, flows.toReversed()]) {
    await restoreSnapshot()
    await app.restart()
    for (const flow of orderedFlows) await runFlow(flow, fixture)
    await expectDeviceToMatchReminders(app)
    serialStates.push(await readPersistentState(app))
  }

  const reachedStates = new Set()
  await fc.assert(
    fc.asyncProperty(fc.infiniteStream(tickCountArbitrary), async tickCounts => {
      await restoreSnapshot()
      await app.restart()
      app.process.waitForTurn = () => waitForTicks(tickCounts.next().value)

      const outcomes = await Promise.all(
        flows.map(flow =>
          waitForTicks(3 * tickCounts.next().value).then(() => runFlow(flow, fixture)),
        ),
      )

      const state = await readPersistentState(app)
      const serialState = serialStates.find(candidate => isEqual(candidate, state))
      reachedStates.add(serialState)
      expect(outcomes).toEqual(['success', 'success'])
      expect(state).toEqual(serialState ?? serialStates[0])
      await expectStoresToMatchTables(app)
      await expectNoOrphans(app)
    }),
    { seed: 1, numRuns: 15, endOnFailure: true },
  )
  expect([...reachedStates]).toEqual(expect.arrayContaining(serialStates))
})
