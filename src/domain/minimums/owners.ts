import type { AccountType, Ledger, Owner, RequiredMinimum } from '../model';

export const ME: Owner = { id: 'me', name: 'Mine', birthDate: null };
const PARTNER: Owner = { id: 'partner', name: 'My partner’s', birthDate: null };
/** An inherited IRA pays its own minimum, whoever holds it now, and no table covers it. */
export const INHERITED: Owner = { id: 'inherited', name: 'Inherited', birthDate: null };

export function poolsByOwner(type: AccountType): boolean {
  return type === 'IRA';
}

/** The answers to "Whose account is this?" There are none where the answer would change nothing. */
export function ownerChoices(ledger: Ledger, type: AccountType, isEstimate: boolean): Owner[] {
  if (!isEstimate && !poolsByOwner(type)) return [];
  const owners = new Map([ME, PARTNER, INHERITED, ...ledger.owners].map((owner) => [owner.id, owner]));
  if (isEstimate) owners.delete(INHERITED.id);
  return [...owners.values()];
}

/** The owner that a form starts with. A second account is never guessed at: it may be a partner's. */
export function startingOwner(
  ledger: Ledger,
  type: AccountType,
  previous: RequiredMinimum | undefined,
): Owner | undefined {
  if (ledger.owners.length === 0) return ME;
  return (
    previous &&
    ownerChoices(ledger, type, previous.working !== null).find(({ id }) => id === previous.ownerId)
  );
}
