import assert from 'node:assert/strict';
import { randomInt } from 'node:crypto';

export function pickRandomItem<T>(items: readonly T[]): T {
  const item = items[randomInt(items.length)];
  assert(item !== undefined, 'items contains undefined');
  return item;
}
