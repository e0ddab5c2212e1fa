import { changed, ledgerWith } from '../../../test/ledgers';
import { minimum } from '../../../test/minimums';
import { removeAccount } from '../accounts';
import { removeMinimum, saveMinimum, saveOwner } from './changes';

const TODAY = '2027-03-01';
const draft = {
  id: 'first',
  accountId: 'savings',
  ownerId: 'Ruth',
  amount: 5_000_00,
  deadline: '2027-12-31',
  working: null,
};
const saved = changed(ledgerWith({ today: TODAY, accounts: [{ type: 'IRA' }] }), TODAY, minimum(draft));

test('saving a minimum again edits it', () => {
  expect(changed(saved, TODAY, saveMinimum({ ...draft, amount: 0 })).minimums).toEqual([
    { ...draft, amount: 0, periodStart: '2027-01-01', dismissed: false },
  ]);
});

test('saving an owner again edits them', () => {
  const owner = { id: 'Ruth', name: 'RUTH', birthDate: '1953-03-10' };
  expect(changed(saved, TODAY, saveOwner(owner)).owners).toEqual([owner]);
});

test('a minimum goes when it or its account is deleted', () => {
  expect(changed(saved, TODAY, removeMinimum('first')).minimums).toEqual([]);
  expect(changed(saved, TODAY, removeAccount('savings')).minimums).toEqual([]);
});

test.each([
  ['already has a minimum', saveMinimum({ ...draft, id: 'second', deadline: '2028-04-01' })],
  ['whose account', saveMinimum({ ...draft, ownerId: 'nobody' })],
  ['no longer in your records', saveMinimum({ ...draft, accountId: 'gone' })],
  ['less than zero', saveMinimum({ ...draft, amount: -1 })],
  ['Choose a deadline', saveMinimum({ ...draft, deadline: '2027-02-30' })],
  ['from 1901', saveMinimum({ ...draft, deadline: '1900-04-01' })],
  ['already listed', saveOwner({ id: 'other', name: 'ruth', birthDate: null })],
  ['birth date', saveOwner({ id: 'other', name: 'Sam', birthDate: TODAY })],
])('refuses with "%s"', (message, change) => {
  expect(() => changed(saved, TODAY, change)).toThrow(message);
});
