import { recordBackup, setPreferences } from '../../src/domain/preferences';
import { changed, ledgerWith, newYear, withdrawal } from '../../test/ledgers';

export const TODAY = '2027-09-15';

/** Forty characters each. */
export const NAMES = {
  ira: 'Massachusetts Mutual Rollover Retirement',
  brokerage: 'Wilhelmina and Maximilian joint holdings',
  cash: 'Commonwealth Municipal Workers’ Savings!',
};

/** 140 characters. */
export const NOTE =
  'Replacement of the conservatory roof, gutters and downpipes after the September storms, with scaffolding, insurance excess and the surveyors';

/** Each account opens with `balance`, in minor units. */
export const WORST_MONEY = {
  dollars: {
    locale: 'fr-CA',
    currency: 'CAD',
    balance: 41_234_567_89,
    amount: 1_234_567_89,
    typed: '1 234 567,89',
  },
  rupiah: {
    locale: 'id-ID',
    currency: 'IDR',
    balance: 30_480_604_080_00,
    amount: 840_604_080_00,
    typed: '840.604.080',
  },
};

/** Two years and three accounts, with ids `ira`, `brokerage` and `cash`. A free user sees the first two. */
export function worstLedger({ currency, balance, amount }, textScale) {
  const accounts = [
    { id: 'ira', name: NAMES.ira, type: 'IRA', balance, alreadyTaken: amount },
    { id: 'brokerage', name: NAMES.brokerage, type: 'Brokerage', balance },
    { id: 'cash', name: NAMES.cash, type: 'Cash', balance },
  ];
  const taken = (date, more = {}) => withdrawal({ accountId: 'ira', amount, date, ...more });
  const taxWithheld = Math.floor(amount / 5);
  const lastYear = changed(
    ledgerWith({ today: '2026-08-16', currency, accounts }),
    '2026-11-20',
    taken('2026-11-20'),
  );
  return changed(
    changed(lastYear, '2027-01-02', newYear(425)),
    TODAY,
    taken('2027-01-20'),
    taken('2027-03-20', { accountId: 'brokerage' }),
    taken('2027-05-20', { movedToAccountId: 'brokerage', taxWithheld }),
    taken('2027-08-20'),
    taken('2027-09-10', { taxWithheld, note: NOTE }),
    setPreferences({ textScale }),
    recordBackup,
  );
}
