/** An integer in the currency's minor units. */
export type Money = number;
/** An integer in hundredths of a percent: 4.1% is 410. */
export type Rate = number;
/** A day on the phone's calendar, as YYYY-MM-DD. */
export type CalendarDate = string;
/** An ISO 8601 instant. Instants put records in order and are never shown. */
export type Instant = string;

export const ACCOUNT_TYPES = [
  '401k',
  'IRA',
  'Roth',
  'RRSP',
  'RRIF',
  'TFSA',
  'ISA',
  'Super',
  'Brokerage',
  'Cash',
  'Other',
] as const;
export type AccountType = (typeof ACCOUNT_TYPES)[number];

export const TEXT_SCALES = [1, 1.2, 1.4] as const;
export type TextScale = (typeof TEXT_SCALES)[number];

export const FREQUENCIES = ['twoWeeks', 'month', 'quarter', 'year'] as const;
export type Frequency = (typeof FREQUENCIES)[number];

export const BASE_SOURCES = ['balances', 'custom', 'inflation'] as const;
type BaseSource = (typeof BASE_SOURCES)[number];

export interface Plan {
  id: string;
  currency: string;
  baseMode: 'startOfYear' | 'custom';
  customBase: Money | null;
  autoRecalc: boolean;
  textScale: TextScale;
  lockEnabled: boolean;
  reminderDay: number | null;
  lastAccountId: string | null;
  lastBackupOn: CalendarDate | null;
  /** The day from which Home suggests a backup; null while nothing has changed since the last one. */
  backupDueOn: CalendarDate | null;
  disclaimerAcceptedAt: Instant;
  createdAt: Instant;
}

export interface Account {
  id: string;
  name: string;
  type: AccountType;
  balance: Money;
  balanceTypedOn: CalendarDate;
  balanceTypedAt: Instant;
  archived: boolean;
  createdAt: Instant;
  updatedAt: Instant;
}

export interface YearPlan {
  year: number;
  rate: Rate;
  base: Money;
  allowance: Money;
  baseSource: BaseSource;
  /** What the base returns to when a custom one is switched off. */
  startOfYearTotal: Money;
  status: 'active' | 'closed';
  /** The clock has since shown an earlier year, so this plan is asked about again. */
  unconfirmed: boolean;
  /** After a silent rollover, the day of the oldest balance it used, until the user has seen it. */
  unreviewedBalancesOn: CalendarDate | null;
  madeOn: CalendarDate;
  createdAt: Instant;
}

/** What a withdrawal and a regular withdrawal have in common. */
export interface PaymentDetails {
  accountId: string;
  /** What left the account, before tax. */
  amount: Money;
  taxWithheld: Money;
  movedToAccountId: string | null;
  note: string | null;
}

/** Marks a withdrawal as the total taken from 1 January to its date. */
interface OpeningTotal {
  /** For each day that the user was asked about, how much of the total was taken on or after it. */
  takenSince: Record<CalendarDate, Money>;
}

export interface Withdrawal extends PaymentDetails {
  id: string;
  date: CalendarDate;
  /** False when the account's typed balance already reflected it. */
  debited: boolean;
  /** The same for the account it was moved to; false when it is not a move. */
  credited: boolean;
  opening: OpeningTotal | null;
  createdAt: Instant;
  updatedAt: Instant;
}

export interface RegularWithdrawal extends PaymentDetails {
  id: string;
  frequency: Frequency;
  /** Every due date counts from here, so the 31st comes back after a short month. */
  startDate: CalendarDate;
  /** How many due dates, from startDate on, have been logged or skipped. */
  settledCount: number;
}

/** A person whose accounts carry required minimums. */
export interface Owner {
  id: string;
  name: string;
  birthDate: CalendarDate | null;
}

/** What an estimated minimum was worked out from. */
export interface MinimumWorking {
  birthDate: CalendarDate;
  /** The balance on the day that the law names. */
  balance: Money;
  /** The day a RRIF or a Super pension began, when that falls inside the period. */
  startedOn: CalendarDate | null;
}

/** One account's required minimum for one period. */
export interface RequiredMinimum {
  id: string;
  accountId: string;
  ownerId: string;
  amount: Money;
  periodStart: CalendarDate;
  deadline: CalendarDate;
  /** Null for the provider's figure. */
  working: MinimumWorking | null;
  /** The user has put away Home's notice that this period is over. */
  dismissed: boolean;
}

/** Everything the user has recorded. It is never mutated: a change makes a new one and shares the rest. */
export interface Ledger {
  plan: Plan;
  /** Oldest first. */
  accounts: Account[];
  /** Earliest year first. */
  yearPlans: YearPlan[];
  /** By the year of their date, in order of date and then of creation. No year is empty. */
  withdrawals: Record<number, Withdrawal[]>;
  regulars: RegularWithdrawal[];
  owners: Owner[];
  minimums: RequiredMinimum[];
  changedAt: Instant;
}
