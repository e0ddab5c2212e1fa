import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod/v3';

import { createQueue } from '@/db/queue';
import type { KeyValueStorage } from '@/db/types';

import type { Clock } from '../types';
import type { Entitlement } from './types';

const CACHE_KEY = 'evendraw:entitlement';
const HONOURED_PAST_EXPIRY = 7 * millisecondsInDay;

const cachedSchema = z.object({
  isPro: z.boolean(),
  productId: z.enum(['yearly', 'monthly', 'lifetime', 'subscription']).nullable(),
  expiresAt: z.string().datetime().nullable(),
  checkedAt: z.string().datetime(),
  alsoSubscribed: z.boolean().optional(),
  /** Ties the plan that was bought here to a Google Play purchase, which does not name it. */
  token: z.string().optional(),
});

type Cached = z.infer<typeof cachedSchema>;

/** What the store last said the user holds, however long ago that was. */
export type Holding = Omit<Cached, 'checkedAt'>;

export const NOTHING_HELD: Holding = { isPro: false, productId: null, expiresAt: null };

export interface EntitlementCache {
  /** The entitlement as it stands now. Never rejects. */
  read(): Promise<Entitlement>;
  held(): Promise<Holding>;
  /** Returning the holding that was passed in leaves the cache as it is. */
  update(change: (held: Holding) => Holding): Promise<Entitlement>;
  onChange(listener: (entitlement: Entitlement) => void): () => void;
}

function parse(text: string | null): Cached | null {
  try {
    return cachedSchema.parse(JSON.parse(text ?? ''));
  } catch {
    return null;
  }
}

function entitlementAt(now: Date, cached: Cached | null): Entitlement {
  if (!cached) return { ...NOTHING_HELD, checkedAt: now.toISOString() };
  const { token, ...entitlement } = cached;
  const isHonoured = cached.expiresAt
    ? now.getTime() <= Date.parse(cached.expiresAt) + HONOURED_PAST_EXPIRY
    : cached.productId === 'lifetime';
  return isHonoured ? entitlement : { ...NOTHING_HELD, checkedAt: cached.checkedAt };
}

const fingerprint = ({ isPro, productId, expiresAt, alsoSubscribed }: Entitlement): string =>
  [isPro, productId, expiresAt, alsoSubscribed].join();

export function createEntitlementCache(
  storage: KeyValueStorage,
  clock: Pick<Clock, 'now'>,
): EntitlementCache {
  const listeners = new Set<(entitlement: Entitlement) => void>();
  const inTurn = createQueue();
  let cached: Cached | null = null;
  let saved: Cached | null = null;
  let loading: Promise<void> | null = null;
  let lastSeen: string | undefined;

  /** Callers share one read, which keeps their changes in order. A read that failed is tried again. */
  function load(): Promise<void> {
    return (loading ??= storage.getItem(CACHE_KEY).then(
      (text) => {
        if (!cached) cached = saved = parse(text);
      },
      () => {
        loading = null;
      },
    ));
  }

  /** After a failed write the entitlement holds in memory, and the next call writes again. */
  function save(): Promise<void> {
    return inTurn(async () => {
      const latest = cached;
      if (latest !== saved) await storage.setItem(CACHE_KEY, JSON.stringify(latest));
      saved = latest;
    }).catch(() => undefined);
  }

  /** Time alone can end Pro, so every look at the entitlement tells the listeners what is new. */
  function observe(): Entitlement {
    const entitlement = entitlementAt(clock.now(), cached);
    const before = lastSeen;
    lastSeen = fingerprint(entitlement);
    if (before !== lastSeen) listeners.forEach((listener) => listener(entitlement));
    return entitlement;
  }

  async function update(change: (held: Holding) => Holding): Promise<Entitlement> {
    await load();
    lastSeen ??= fingerprint(entitlementAt(clock.now(), cached));
    const held = cached ?? { ...NOTHING_HELD };
    const next = change(held);
    if (next !== held) cached = { ...next, checkedAt: clock.now().toISOString() };
    await save();
    return observe();
  }

  return {
    read: () => update((held) => held),
    held: () => load().then(() => cached ?? NOTHING_HELD),
    update,
    onChange(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
