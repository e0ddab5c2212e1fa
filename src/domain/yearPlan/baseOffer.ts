import type { Access } from '../access';
import type { Ledger } from '../model';
import { type BaseChoice, precedingPlan } from './rollover';
import { findYearPlan } from './yearPlans';

export interface BaseOffer {
  sources: BaseChoice['source'][];
  /** The one that carries on as before. */
  usual: BaseChoice['source'];
}

/** What this user may start a year from. */
export function baseOffer(ledger: Ledger, { isPro, customBase }: Access, year: number): BaseOffer {
  const last = precedingPlan(ledger, year);
  const canRaise = isPro && last.year < year;
  const sources: BaseOffer['sources'] = ['balances'];
  if (canRaise) sources.push('inflation');
  if (isPro) sources.push('custom');

  if (findYearPlan(ledger, year)) return { sources: ['kept', ...sources], usual: 'kept' };
  if (customBase === null) return { sources, usual: 'balances' };
  return { sources, usual: canRaise && last.baseSource === 'inflation' ? 'inflation' : 'custom' };
}
