import { createMemoryStorage } from '../../dev/standIns/memoryStorage';

export const DAY = 86_400_000;
export const START = Date.parse('2027-01-07T12:00:00.000Z');
export const FREE = { isPro: false, productId: null, expiresAt: null };
export const UNREACHABLE = "Can't reach the store, try again";

export const dayInstant = (days) => new Date(START + days * DAY).toISOString();

/** Lets everything finish that is not waiting on the test. */
export const settle = () => new Promise((resolve) => setImmediate(resolve));

/** The storage and clock that outlast a launch of the app. */
export function createPhone() {
  let time = START;
  return {
    storage: createMemoryStorage(),
    clock: { now: () => new Date(time) },
    wait: (milliseconds) => void (time += milliseconds),
  };
}

export function recordChanges(billing) {
  const plans = [];
  billing.onChange(({ productId }) => plans.push(productId));
  return plans;
}
