import { createStore, type StoreApi } from 'zustand/vanilla'

import type { RecordFormat, RecordStorage } from './recordStorage'
import { createTaskQueue } from './taskQueue'

export interface PersistedStore<State> {
  store: StoreApi<State>
  loadState(): Promise<void>
  /** Writes first and changes the store second, so a rejected update changes nothing. */
  updateState(changes: Partial<State> | ((state: State) => Partial<State>)): Promise<void>
}

/** A store that mirrors one record. */
export function createPersistedStore<State extends object>(
  records: RecordStorage,
  key: string,
  format: RecordFormat<State>,
  defaultState: State,
): PersistedStore<State> {
  const store = createStore(() => defaultState)
  const enqueueTask = createTaskQueue()

  return {
    store,
    loadState: () =>
      enqueueTask(async () => {
        const storedState = await records.readRecord(key, format)
        if (storedState) store.setState(storedState)
      }),
    updateState: (changes) =>
      enqueueTask(async () => {
        const state = store.getState()
        const nextState = {
          ...state,
          ...(typeof changes === 'function' ? changes(state) : changes),
        }
        await records.writeRecord(key, format, nextState)
        store.setState(nextState)
      }),
  }
}
