// A device's storage, which outlives the app: it can fill up, be shared by two tabs, and lose power between two writes.
export const never = () => new Promise(() => undefined);

export function createDisk() {
  const tabs = new Set();
  const disk = {
    entries: new Map<string, string>(),
    capacity: 5_000_000,
    size: () => [...disk.entries].reduce((sum, [key, value]) => sum + key.length + value.length, 0),
    keys: (part = '') => [...disk.entries.keys()].filter((key) => key.includes(part)),

    /** One run of the app's view of it. After `changesLeft` more changes, that run is dead. */
    mount(onChangedElsewhere: (key: string) => void) {
      const run = {
        changesLeft: Infinity,
        diesAtRemoval: false,
        isDead: () => run.changesLeft < 0,
        onChangedElsewhere,
      };
      const tell = (key) =>
        tabs.forEach((tab) => tab !== run && setImmediate(() => tab.isDead() || tab.onChangedElsewhere(key)));
      tabs.add(run);
      return Object.assign(run, {
        getAllKeys: async () => disk.keys(),
        multiGet: async (keys) => keys.map((key) => [key, disk.entries.get(key) ?? null]),
        async setItem(key, value) {
          if (run.changesLeft-- <= 0) return never();
          const old = disk.entries.get(key);
          const growth = old === undefined ? key.length + value.length : value.length - old.length;
          if (growth > 0 && disk.size() + growth > disk.capacity) throw new Error('QuotaExceededError');
          disk.entries.set(key, value);
          if (value !== old) tell(key);
        },
        async multiRemove(keys) {
          if (run.diesAtRemoval) run.changesLeft = 0;
          if (run.changesLeft-- <= 0) return never();
          keys.filter((key) => disk.entries.delete(key)).forEach(tell);
        },
      });
    },
  };
  return disk;
}
