import { delay } from 'es-toolkit'
import { createStoreRegistry } from './storeRegistry'

const SETTINGS_CHANGE = new Map([['settings', 'all']])

function defineStore(overrides = {}) {
  return {
    initialState: 'initial',
    topics: ['settings'],
    load: jest.fn(async () => 'loaded'),
    ...overrides,
  }
}

async function createLoadedRegistry(...definitions) {
  const { getStore, refreshTableStores } = createStoreRegistry({}, definitions)
  await refreshTableStores()
  return {
    refreshTableStores,
    listStates: () => definitions.map(definition => getStore(definition).getState()),
  }
}

const update = async (_executor, state) => `${state}, updated`

test('a change updates only the stores that have its topic', async () => {
  const registry = await createLoadedRegistry(
    defineStore({ update }),
    defineStore({ update, topics: ['catalog'] }),
  )
  await registry.refreshTableStores(SETTINGS_CHANGE)
  expect(registry.listStates()).toEqual(['loaded, updated', 'loaded'])
})

test('a failed read changes no store, and the next refresh loads them whole', async () => {
  const [updatingStore, failingStore] = [defineStore({ update }), defineStore()]
  const registry = await createLoadedRegistry(updatingStore, failingStore)
  updatingStore.load.mockResolvedValue('reloaded')
  failingStore.load.mockRejectedValueOnce(new Error('Read failed')).mockResolvedValue('reloaded')

  await expect(registry.refreshTableStores(SETTINGS_CHANGE)).rejects.toThrow('Read failed')
  expect(registry.listStates()).toEqual(['loaded', 'loaded'])

  await registry.refreshTableStores()
  expect(registry.listStates()).toEqual(['reloaded', 'reloaded'])
})

test('a slow refresh cannot overwrite a later one', async () => {
  const store = defineStore()
  const { refreshTableStores, listStates } = await createLoadedRegistry(store)
  store.load.mockImplementationOnce(() => delay(0).then(() => 'earlier')).mockResolvedValue('later')

  await Promise.all([refreshTableStores(SETTINGS_CHANGE), refreshTableStores(SETTINGS_CHANGE)])

  expect(listStates()).toEqual(['later'])
})

test('registries share no state', async () => {
  const store = defineStore()
  await createLoadedRegistry(store)
  expect(createStoreRegistry({}, [store]).getStore(store).getState()).toBe('initial')
})
