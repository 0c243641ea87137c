import {
  createStore,
  entries,
  promisifyRequest,
  type UseStore,
} from 'idb-keyval';

const pendingWrites = new Set<Promise<void>>();

function trackWrite(write: Promise<void>): void {
  pendingWrites.add(write);
  write.finally(() => pendingWrites.delete(write));
}

/** A Map that writes through to IndexedDB, so that its entries survive a reload. */
class PersistentMap<Value> extends Map<string, Value> {
  private readonly changedKeys = new Set<string>();

  constructor(
    private readonly store: UseStore,
    initialEntries: [string, Value][],
  ) {
    super();
    initialEntries.forEach(([key, value]) => super.set(key, value));
  }

  set(key: string, value: Value): this {
    this.scheduleSave(key);
    return super.set(key, value);
  }

  delete(key: string): boolean {
    this.scheduleSave(key);
    return super.delete(key);
  }

  /** The keys that change in one synchronous run share a transaction. */
  private scheduleSave(key: string): void {
    if (this.changedKeys.size === 0) {
      trackWrite(this.store('readwrite', store => this.saveChanges(store)));
    }
    this.changedKeys.add(key);
  }

  private saveChanges(store: IDBObjectStore): Promise<void> {
    for (const key of this.changedKeys) {
      if (this.has(key)) {
        store.put(this.get(key), key);
      } else {
        store.delete(key);
      }
    }
    this.changedKeys.clear();
    return promisifyRequest(store.transaction);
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
