import { createStore, del, entries, set, type UseStore } from 'idb-keyval';

const pendingWrites = new Set<Promise<void>>();

function trackWrite(write: Promise<void>): void {
  pendingWrites.add(write);
  write.finally(() => pendingWrites.delete(write));
}

/** A Map that writes through to IndexedDB, so that its entries survive a reload. */
class PersistentMap<Value> extends Map<string, Value> {
  constructor(
    private readonly store: UseStore,
    initialEntries: [string, Value][],
  ) {
    super();
    initialEntries.forEach(([key, value]) => super.set(key, value));
  }

  set(key: string, value: Value): this {
    trackWrite(set(key, value, this.store));
    return super.set(key, value);
  }

  delete(key: string): boolean {
    trackWrite(del(key, this.store));
    return super.delete(key);
  }
}

function openStore(deviceName: string, mapName: string): UseStore {
  return createStore(`meshfolio/${deviceName}/${mapName}`, 'entries');
}

/** An empty map starts with the entries of templateDeviceName's map, when one is given. */
export async function openPersistentMap<Value>(
  mapName: string,
  deviceName: string,
  templateDeviceName: string | null,
): Promise<Map<string, Value>> {
  const store = openStore(deviceName, mapName);
  const map = new PersistentMap(store, await entries<string, Value>(store));
  if (map.size === 0 && templateDeviceName) {
    const templateEntries = await entries<string, Value>(
      openStore(templateDeviceName, mapName),
    );
    templateEntries.forEach(([key, value]) => map.set(key, value));
  }
  return map;
}

export async function waitForPendingWrites(): Promise<void> {
  await Promise.all(pendingWrites);
}
