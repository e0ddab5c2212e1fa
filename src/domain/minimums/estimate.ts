import { fractionOf, WHOLE } from '../arithmetic';
import { daysBetween, yearOf } from '../dates';
import type { AccountType, CalendarDate, MinimumWorking, Money } from '../model';
import { minorUnitsPer } from '../money/currencies';
import { lawFor, type LegalPeriod, legalPeriod, type MinimumLaw } from './periods';
import { australiaShare, canadaShare, type Share, usFirstYear, usShare } from './tables';

interface Due {
  kind: 'due';
  amount: Money;
  age: number;
  share: Share;
  /** The part of its first year that a Super pension ran. */
  partYear: { days: number; of: number } | null;
}

/** With `notDue` the law asks for nothing this period. With `unknown` the app cannot tell. */
interface NoAmount {
  kind: 'notDue' | 'unknown';
  reason: string;
}

interface TableNotes {
  tableName: string;
  /** One sentence for each case in which the estimate may be wrong. */
  notCovered: string[];
}

type MinimumEstimate = (Due & TableNotes) | (NoAmount & Pick<TableNotes, 'notCovered'>);

type Estimator = (period: LegalPeriod, working: MinimumWorking, currency: string) => Due | NoAmount;

const TABLES: Record<MinimumLaw, TableNotes & { estimate: Estimator }> = {
  us: {
    estimate: estimateUs,
    tableName: 'IRS Uniform Lifetime Table',
    notCovered: [
      'The account was inherited.',
      'The only beneficiary is a spouse who is more than ten years younger.',
      'The plan is with a current employer.',
    ],
  },
  canada: {
    estimate: estimateCanada,
    tableName: 'Canada Revenue Agency RRIF factors',
    notCovered: [
      'The fund uses the age of a spouse.',
      'The fund was opened before 1993.',
      'The owner was born on the first day of January.',
    ],
  },
  australia: {
    estimate: estimateAustralia,
    tableName: 'SIS Regulations, Schedule 7',
    notCovered: ['The account has not started a pension, so it has no minimum.'],
  },
};

const US_TABLE_FIRST_YEAR = 2022;

/** The minimum for the legal period that holds the date. */
export function estimateMinimum(
  type: AccountType,
  date: CalendarDate,
  working: MinimumWorking,
  currency: string,
): MinimumEstimate {
  if (type === 'Roth') {
    return { ...notDue('A Roth has no minimum for its owner.'), notCovered: ['The account was inherited.'] };
  }
  const law = lawFor(type);
  if (!law) {
    const reason = 'Evendraw has no table for this type of account. Ask your provider for the figure.';
    return { kind: 'unknown', reason, notCovered: [] };
  }
  const { estimate, ...notes } = TABLES[law];
  const period = legalPeriod(type, date, working.startedOn);
  if (working.birthDate >= period.from) {
    return { ...notes, kind: 'unknown', reason: 'That birth date is too recent. Check the year.' };
  }
  return { ...notes, ...estimate(period, working, currency) };
}

function estimateUs(period: LegalPeriod, { birthDate, balance }: MinimumWorking): Due | NoAmount {
  const year = yearOf(period.from);
  if (year < US_TABLE_FIRST_YEAR) {
    return { kind: 'unknown', reason: 'The table starts in 2022. Ask your provider for the figure.' };
  }
  const firstYear = usFirstYear(yearOf(birthDate));
  if (year < firstYear) {
    return notDue(`Minimums start in ${firstYear}, the year of turning ${firstYear - yearOf(birthDate)}.`);
  }
  const age = ageOn(period.to, birthDate);
  return wholeYear(balance, age, usShare(age));
}

function estimateCanada(
  period: LegalPeriod,
  { birthDate, balance, startedOn }: MinimumWorking,
): Due | NoAmount {
  if (startedOn !== null && startedOn >= period.from) {
    return notDue('Minimums start in the year after a RRIF is opened.');
  }
  const age = ageOn(period.from, birthDate);
  return wholeYear(balance, age, canadaShare(age));
}

function estimateAustralia(period: LegalPeriod, working: MinimumWorking, currency: string): Due | NoAmount {
  if (period.balanceDay >= `${yearOf(period.to)}-06-01`) {
    return notDue('A pension that starts in June or later has no minimum for this financial year.');
  }
  const age = ageOn(period.balanceDay, working.birthDate);
  const share = australiaShare(age);
  const days = daysBetween(period.balanceDay, period.to) + 1;
  const of = daysBetween(period.from, period.to) + 1;
  // Rounded once, straight to tens: rounding to cents first could tip 4.996 up.
  const ten = 10 * minorUnitsPer(currency);
  const amount = ten * fractionOf(working.balance, share.rate * days, WHOLE * of * ten);
  return { kind: 'due', amount, age, share, partYear: days < of ? { days, of } : null };
}

function wholeYear(balance: Money, age: number, share: Share): Due {
  // A divisor has one decimal, so it is a whole number of tenths.
  const amount =
    'rate' in share
      ? fractionOf(balance, share.rate, WHOLE)
      : fractionOf(balance, 10, Math.round(share.divisor * 10));
  return { kind: 'due', amount, age, share, partYear: null };
}

function notDue(reason: string): NoAmount {
  return { kind: 'notDue', reason };
}

function ageOn(date: CalendarDate, birthDate: CalendarDate): number {
  const isBeforeBirthday = date.slice(5) < birthDate.slice(5);
  return yearOf(date) - yearOf(birthDate) - Number(isBeforeBirthday);
}
