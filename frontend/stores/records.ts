// A store with one storage key for each record, so that two tabs never overwrite each other's work.
import { createStore } from 'zustand/vanilla';
import type { Scope } from '../services/scope';
import type { Folder } from '../services/shelf';
import { isWhole, type Fields } from '../services/storage';

/** The id of the record in a folder that holds just one. */
export const ONLY = 'current';

export function createRecords<T extends object>({ shelf, notify }: Scope, folder: Folder, fields: Fields<T>) {
  const prefix = `${folder}/`;
  const store = createStore<Record<string, T>>(() =>
    Object.fromEntries(
      shelf.entriesAtLaunch.flatMap(([key, value]) =>
        key.startsWith(prefix) && isWhole(value, fields) ? [[key.slice(prefix.length), value]] : [],
      ),
    ),
  );

  function forget(ids: string[]): void {
    const gone = new Set(ids);
    store.setState(
      Object.fromEntries(Object.entries(store.getState()).filter(([id]) => !gone.has(id))),
      true,
    );
  }

  shelf.follow((key, value) => {
    if (!key.startsWith(prefix)) return;
    const id = key.slice(prefix.length);
    if (isWhole(value, fields)) store.setState({ [id]: value });
    else forget([id]);
  });

  return {
    store,
    get: (id: string): T | undefined => store.getState()[id],
    all: (): T[] => Object.values(store.getState()),
    /** Screens see the record at once. Resolves to whether the device kept it. */
    async put(id: string, value: T): Promise<boolean> {
      const saving = shelf.save(prefix + id, value);
      store.setState({ [id]: value });
      const saved = await saving;
      if (!saved && shelf.isIrreplaceable(prefix)) notify('saveFailed');
      return saved;
    },
    /** With `replacementSaved`, the stored copies go only once what replaces them is safe. */
    async remove(
      matches: (value: T, id: string) => boolean,
      replacementSaved?: Promise<boolean>,
    ): Promise<void> {
      const ids = Object.entries(store.getState()).flatMap(([id, value]) => (matches(value, id) ? id : []));
      if (ids.length === 0) return;
      forget(ids);
      if (!replacementSaved || (await replacementSaved)) await shelf.remove(ids.map((id) => prefix + id));
    },
  };
}
