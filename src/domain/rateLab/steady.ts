import { WHOLE } from '../arithmetic';
import type { Rate } from '../model';

export const HORIZON_YEARS = 50;

export interface SteadyEstimate {
  /** How many withdrawals are paid in full, up to the horizon. */
  years: number;
  /** Money remains at the horizon. */
  outlasts: boolean;
  /** At the start and after each year until it is gone, as multiples of the starting amount. */
  balances: number[];
}

/** Each year the balance grows and then pays a withdrawal, which rises with inflation from the second year. */
export function steadyEstimate(rate: Rate, growth: Rate, inflation: Rate): SteadyEstimate {
  // Both are exact fractions of the starting amount, so a year that ends on zero is never lost to rounding.
  const whole = BigInt(WHOLE);
  let balance = whole;
  let withdrawal = BigInt(rate);
  let denominator = whole;

  const balances = [1];
  let years = 0;
  while (years < HORIZON_YEARS && balance > 0n) {
    balance = balance * BigInt(WHOLE + growth) - withdrawal * whole;
    withdrawal *= BigInt(WHOLE + inflation);
    denominator *= whole;
    balances.push(Math.max(0, Number(balance) / Number(denominator)));
    if (balance >= 0n) years++;
  }
  return { years, outlasts: balance > 0n, balances };
}
