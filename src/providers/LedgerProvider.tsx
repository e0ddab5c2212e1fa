import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactNode, useDeferredValue, useState } from 'react';

import { createLedgerStore } from '@/db/ledgerStore';
import type { LedgerStore, StoredLedger } from '@/db/types';
import { applyChange, type LedgerChange, type Moment } from '@/domain/change';
import { toCalendarDate } from '@/domain/dates';
import type { Ledger } from '@/domain/model';
import { createLedger, type SetupAnswers } from '@/domain/setup';

import { createRequiredContext } from './requiredContext';
import { useServices } from './ServicesProvider';

/** Writes run one at a time, and screens see each only once it is stored. */
interface LedgerActions extends Pick<LedgerStore, 'dump' | 'loadReplaced'> {
  setUp: (answers: SetupAnswers) => Promise<unknown>;
  change: (change: LedgerChange) => Promise<{ before: Ledger; after: Ledger }>;
  replace: (ledger: Ledger) => Promise<unknown>;
  erase: () => Promise<unknown>;
  reload: () => Promise<unknown>;
}

type Write = (current: StoredLedger | undefined) => Promise<StoredLedger>;

const LEDGER_KEY = ['ledger'];

const [StoredContext, useStoredLedger] = createRequiredContext<StoredLedger>('The ledger');
const [ActionsContext, useLedgerActions] = createRequiredContext<LedgerActions>('The ledger');
export { useLedgerActions, useStoredLedger };

export function LedgerProvider({ children }: PropsWithChildren): ReactNode {
  const { clock, newId, storage } = useServices();
  const client = useQueryClient();
  const [store] = useState(() => createLedgerStore(storage));
  const { data: stored } = useQuery({ queryKey: LEDGER_KEY, queryFn: () => store.load() });
  const { mutateAsync: write } = useMutation({
    scope: { id: 'ledger' },
    mutationFn: async (next: Write) => {
      const before = client.getQueryData<StoredLedger>(LEDGER_KEY);
      const after = await next(before);
      client.setQueryData(LEDGER_KEY, after);
      return { before, after };
    },
  });

  const thisMoment = (): Moment => {
    const now = clock.now();
    return { today: toCalendarDate(now), now: now.toISOString(), newId };
  };
  const save = (ledger: Ledger): Promise<StoredLedger> =>
    store.save(ledger).then(() => ({ status: 'ready', ledger }));

  const actions: LedgerActions = {
    setUp: (answers) =>
      write(async (current) =>
        current?.status === 'ready' ? current : save(createLedger(answers, thisMoment())),
      ),
    change: async (change) => {
      const { before, after } = await write(async (current) => {
        const ledger = applyChange(readyLedger(current), change, thisMoment());
        return ledger === readyLedger(current) ? { status: 'ready', ledger } : save(ledger);
      });
      return { before: readyLedger(before), after: readyLedger(after) };
    },
    replace: (ledger) => write(() => store.replace(ledger).then(() => ({ status: 'ready', ledger }))),
    erase: () => write(() => store.erase().then(() => ({ status: 'empty' }))),
    reload: () => write(() => store.load()),
    loadReplaced: () => store.loadReplaced(),
    dump: () => store.dump(),
  };

  if (!stored) return null;
  return (
    <ActionsContext value={actions}>
      <StoredContext value={stored}>{children}</StoredContext>
    </ActionsContext>
  );
}

/** While its children are out of sight, a change reaches them only after what is on show has been drawn. */
export function DeferredLedger({ isHidden, children }: PropsWithChildren<{ isHidden: boolean }>): ReactNode {
  const stored = useStoredLedger();
  const deferred = useDeferredValue(stored);
  return <StoredContext value={isHidden ? deferred : stored}>{children}</StoredContext>;
}

/** For screens that exist only after Setup. */
export function useLedger(): Ledger {
  return readyLedger(useStoredLedger());
}

export function useLedgerIfReady(): Ledger | undefined {
  const stored = useStoredLedger();
  return stored.status === 'ready' ? stored.ledger : undefined;
}

function readyLedger(stored: StoredLedger | undefined): Ledger {
  if (stored?.status !== 'ready') throw new Error('The ledger is not open.');
  return stored.ledger;
}
