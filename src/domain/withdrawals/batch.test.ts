import { balanceOf, changed, ledgerWith, withdrawal, withdrawalDraft } from '../../../test/ledgers';
import { balancesInDoubtForBatch } from './batch';

const today = '2027-05-10';
const ledger = ledgerWith({ today: '2027-03-15' });
const drafts = ['2027-02-01', '2027-03-01', '2027-04-01'].map((date) =>
  withdrawalDraft({ amount: 1_000_00, date }),
);

test('each answer shows the balance that logging them all then gives', () => {
  expect(balancesInDoubtForBatch(ledger, today, drafts)).toMatchObject([
    { ifLeft: 499_000_00, ifChanged: 497_000_00 },
  ]);

  const balanceAfter = (answer) =>
    balanceOf(changed(ledger, today, ...drafts.map((draft) => withdrawal(draft, answer))));
  expect([balanceAfter('leave'), balanceAfter('change')]).toEqual([499_000_00, 497_000_00]);
});

test('nothing is asked when all are dated after the balance was typed', () => {
  expect(balancesInDoubtForBatch(ledger, today, drafts.slice(2))).toEqual([]);
});
