import { inOrder, type LedgerChange } from '../src/domain/change';
import { type MinimumDraft, saveMinimum, saveOwner } from '../src/domain/minimums/changes';

type MinimumFields = Pick<MinimumDraft, 'accountId' | 'amount' | 'deadline'> & Partial<MinimumDraft>;

/** Saves a minimum and its owner, whose id is also their name. Its own id defaults to "account deadline". */
export function minimum({ ownerId = 'Ruth', working = null, ...fields }: MinimumFields): LedgerChange {
  return inOrder(
    saveOwner({ id: ownerId, name: ownerId, birthDate: working?.birthDate ?? null }),
    saveMinimum({ id: `${fields.accountId} ${fields.deadline}`, ownerId, working, ...fields }),
  );
}
