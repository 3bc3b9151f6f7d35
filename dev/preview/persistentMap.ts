import { createStore, del, entries, set } from 'idb-keyval';

/** A Map that mirrors every change to IndexedDB. */
export class PersistentMap<Value> extends Map<string, Value> {
  /** Resolves when the latest change is stored. */
  lastWrite: Promise<void> = Promise.resolve();
  private readonly store: ReturnType<typeof createStore>;

  constructor(databaseName: string) {
    super();
    this.store = createStore(databaseName, 'values');
  }

  async loadValues(): Promise<this> {
    for (const [key, value] of await entries<string, Value>(this.store)) {
      super.set(key, value);
    }
    return this;
  }

  set(key: string, value: Value): this {
    this.lastWrite = set(key, value, this.store);
    return super.set(key, value);
  }

  delete(key: string): boolean {
    this.lastWrite = del(key, this.store);
    return super.delete(key);
  }

  clear(): void {
    [...this.keys()].forEach(key => this.delete(key));
  }
}
