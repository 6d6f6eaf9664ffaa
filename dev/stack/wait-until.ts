import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 50;
const DEFAULT_TIMEOUT_MS = 60_000;

/** Polls `getValue` and returns its first truthy result. `description` names it in the timeout. */
export async function waitUntil<Value>(
  description: string,
  getValue: () => Promise<Value | false | null | undefined> | Value | false | null | undefined,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<Value> {
  // Counting attempts, not reading the clock, keeps the timeout valid in tests that mock Date.
  for (let elapsedMs = 0; elapsedMs <= timeoutMs; elapsedMs += POLL_INTERVAL_MS) {
    const value = await getValue();
    if (value) {
      return value;
    }
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(`Timed out after ${timeoutMs} ms waiting for ${description}`);
}
