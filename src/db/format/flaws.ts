/** What can be wrong with a ledger from outside. Each finishes the sentence "This backup has…". */
export const FLAWS = {
  shape: 'a part that is missing or damaged',
  date: 'an impossible date',
  amount: 'an impossible amount',
  rate: 'a rate that is not between 0.5% and 10%',
  currency: 'a currency that Evendraw does not know',
  longName: 'a name of more than 40 characters',
  longNote: 'a note of more than 140 characters',
  tooManyInAll: 'more than 20,000 withdrawals, the most that Evendraw can hold',
  tooManyInAYear: 'more than 2,000 withdrawals in one year, the most that a year can hold',
  tooManyRecords: 'more records than Evendraw can hold',
  inexactTotal: 'amounts that add up to more than Evendraw can count exactly',
  duplicate: 'the same record twice',
  noYearPlan: 'no allowance for any year',
  allowance: 'an allowance that does not match its rate',
  withdrawalWithoutAccount: 'a withdrawal whose account is missing',
  regularWithoutAccount: 'a regular withdrawal whose account is missing',
  minimumWithoutAccount: 'a required minimum whose account is missing',
  minimumWithoutOwner: 'a required minimum whose owner is missing',
  move: 'a move that does not go to another of its accounts',
} as const;

/** Its message is one of FLAWS. */
export class FlawedLedger extends Error {}
