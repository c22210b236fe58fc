import { createStore, type StoreApi } from 'zustand/vanilla'
import { hasChangedTopic, type ChangeSet, type ChangeTopic } from '@/shared/database'
import type { SqlExecutor } from '@/shared/ports'

/** Describes a zustand store. Each `StoreRegistry` holds its own instance, so none is global. */
export interface StoreDefinition<State> {
  initialState: State
}

/** A store that mirrors tables: loaded at start, and again after each commit to its topics. */
export interface TableStoreDefinition<State> extends StoreDefinition<State> {
  topics: readonly ChangeTopic[]
  load(executor: SqlExecutor): Promise<State>
  /** Reads only the changed rows. Without it, each commit calls `load`. */
  update?(executor: SqlExecutor, state: State, changes: ChangeSet): Promise<State>
}

export interface StoreRegistry {
  getStore<State>(definition: StoreDefinition<State>): StoreApi<State>
  /** Brings the table stores up to date after `changes`; loads those that are not loaded. */
  refreshTableStores(changes?: ChangeSet): Promise<void>
}

export function createStoreRegistry(
  executor: SqlExecutor,
  tableStores: readonly TableStoreDefinition<unknown>[],
): StoreRegistry {
  const instances = new Map<StoreDefinition<unknown>, StoreApi<unknown>>()
  const upToDateStores = new Set<StoreDefinition<unknown>>()
  let latestRefresh = Promise.resolve()

  function getStore<State>(definition: StoreDefinition<State>): StoreApi<State> {
    const store = instances.get(definition) ?? createStore<unknown>(() => definition.initialState)
    instances.set(definition, store)
    return store as StoreApi<State>
  }

  async function applyChanges(changes: ChangeSet) {
    const staleStores = tableStores.filter(
      definition => !upToDateStores.has(definition) || hasChangedTopic(changes, definition.topics),
    )
    // A store stays marked stale when a read fails, so the next refresh loads it whole.
    const states = await Promise.all(
      staleStores.map(definition =>
        upToDateStores.delete(definition) && definition.update
          ? definition.update(executor, getStore(definition).getState(), changes)
          : definition.load(executor),
      ),
    )
    // All stores change in one task, so that no render sees half of a commit.
    staleStores.forEach((definition, index) => {
      getStore(definition).setState(states[index], true)
      upToDateStores.add(definition)
    })
  }

  return {
    getStore,
    refreshTableStores(changes = new Map()) {
      const startRefresh = () => applyChanges(changes)
      latestRefresh = latestRefresh.then(startRefresh, startRefresh)
      return latestRefresh
    },
  }
}
