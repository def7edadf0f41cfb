import { LRUCache } from 'lru-cache';
import type { EventBus } from '../../ports/EventBus';

export interface EventCache<Value> {
  getValue(key: string): Promise<Value>;
  invalidateKey(key: string): void;
  invalidateAll(): void;
}

interface EventCacheOptions<Value> {
  maxEntries: number;
  /** Bounds the delay of a change that the operator makes in SQL, which publishes no event. */
  ttlMs: number;
  loadValue: (key: string) => Promise<Value>;
}

/**
 * A cache whose owner invalidates it from events. It holds nothing while the bus is disconnected,
 * so no answer rests on a missed event. It stores promises, so that an invalidation also discards
 * a load that is in progress.
 */
export function createEventCache<Value>(
  eventBus: EventBus,
  { maxEntries, ttlMs, loadValue }: EventCacheOptions<Value>,
): EventCache<Value> {
  const entries = new LRUCache<string, Promise<Value>>({ max: maxEntries, ttl: ttlMs });
  eventBus.addListener((event) => {
    if (event.type === 'bus_disconnected') entries.clear();
  });

  return {
    getValue(key) {
      const cachedValue = entries.get(key);
      if (cachedValue) return cachedValue;

      const value = loadValue(key);
      if (eventBus.isConnected()) {
        entries.set(key, value);
        value.catch(() => entries.delete(key));
      }
      return value;
    },
    invalidateKey: (key) => void entries.delete(key),
    invalidateAll: () => entries.clear(),
  };
}
