import { delay } from 'es-toolkit'
import { createCoalescingTask } from './coalescingTask'

test('calls made during a run share one run that starts after it', async () => {
  let finishFirstRun
  const firstRun = new Promise(resolve => (finishFirstRun = resolve))
  const task = jest.fn().mockReturnValueOnce(firstRun)
  const runTask = createCoalescingTask(task)
  runTask()
  await delay(0)

  const laterCalls = [runTask(), runTask(), runTask()]
  await delay(0)
  expect(task).toHaveBeenCalledTimes(1)

  finishFirstRun()
  await Promise.all(laterCalls)
  expect(task).toHaveBeenCalledTimes(2)
})

test('a failed run rejects its callers and does not block the next run', async () => {
  const task = jest.fn().mockRejectedValueOnce(new Error('First run failed'))
  const runTask = createCoalescingTask(task)

  await expect(runTask()).rejects.toThrow('First run failed')
  await runTask()

  expect(task).toHaveBeenCalledTimes(2)
})
