import { requireAccount } from '../src/domain/accounts';
import { minimumStanding } from '../src/domain/minimums/standing';
import { ledgerWith, withdrawal } from './ledgers';
import { minimum } from './minimums';

export const START = '2027-01-07';
export const YEAR_END = '2027-12-31';

/** Accounts of these types, with the ids `a`, `b` and `c`. */
export const withTypes = (...types) =>
  ledgerWith({ today: START, accounts: types.map((type, index) => ({ name: 'ABC'[index], type })) });
export const owes = (accountId, amount, fields = {}) =>
  minimum({ accountId, amount, deadline: YEAR_END, ...fields });
export const takes = (accountId, amount, date, fields = {}) =>
  withdrawal({ accountId, amount, date, ...fields });
export const periods = (ledger, id, today) =>
  minimumStanding(ledger, requireAccount(ledger, id), today).periods;
export const remaining = (ledger, id, today) => periods(ledger, id, today).map((period) => period.remaining);
