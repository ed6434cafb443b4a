/** The longest time for which one API process can miss a write of another. */
export const CACHE_TTL_MS = 1000;

/** Caches the result of `loadValue` for `CACHE_TTL_MS` from the start of the load. Concurrent readers share one load. */
export class CachedValue<T> {
  private entry?: { value: Promise<T>; expiresAtMs: number };

  constructor(private readonly loadValue: () => Promise<T>) {}

  get(): Promise<T> {
    const nowMs = performance.now();
    if (!this.entry || nowMs >= this.entry.expiresAtMs) {
      this.entry = { value: this.loadValue(), expiresAtMs: nowMs + CACHE_TTL_MS };
      this.entry.value.catch(() => this.clear());
    }
    return this.entry.value;
  }

  /** Call after the transaction that changed the value has committed. */
  clear(): void {
    this.entry = undefined;
  }
}
