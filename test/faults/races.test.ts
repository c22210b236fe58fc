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

/** A turn is the start or the end of a port call. The early ones surround the commit. */
const START_TURNS = [0, 1, 2, 3, 4, 5, 6, 8, 12, 16, 24, 32, 48, 64]

/** Starts `secondFlow` at `startTurn` of `firstFlow`, or after it if it has fewer turns. */
async function runConcurrently(fixture, [firstFlow, secondFlow], startTurn) {
  const tickCounts = fc.sample(fc.constantFrom(0, 0, 10, 100), { seed: startTurn, numRuns: 100 })
  // A direct call would inherit the async context of the first flow's transaction.
  let startSecondFlow
  const secondOutcome = new Promise(resolve => (startSecondFlow = resolve)).then(() =>
    runFlow(secondFlow, fixture),
  )
  let turnCount = 0
  fixture.app.process.yieldToScheduler = () => {
    if (turnCount++ !== startTurn) return waitForTicks(tickCounts[turnCount % tickCounts.length])
    startSecondFlow()
    // Long enough for `secondFlow` to queue its transaction.
    return waitForTicks(1000)
  }
  return [await runFlow(firstFlow, fixture).finally(startSecondFlow), await secondOutcome]
}

test.each(
  FOREGROUND_FLOW_NAMES.flatMap(name => BACKGROUND_FLOW_NAMES.map(otherName => [name, otherName])),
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

  const states = []
  for (const startTurn of START_TURNS) {
    await restoreSnapshot()
    await app.restart()

    expect(await runConcurrently(fixture, flows, startTurn)).toEqual(['success', 'success'])

    const state = await readPersistentState(app)
    expect(state).toEqual(isEqual(state, serialStates[0]) ? serialStates[0] : serialStates[1])
    await expectStoresToMatchTables(app)
    await expectNoOrphans(app)
    states.push(state)
  }
  expect(states).toEqual(expect.arrayContaining(serialStates))
})
