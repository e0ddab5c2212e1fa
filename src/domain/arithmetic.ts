import type { Money, Rate } from './model';

/** 100% in hundredths of a percent. */
export const WHOLE: Rate = 10_000;

/** amount × numerator ÷ denominator for non-negative integers, exact, with halves rounded up. */
export function fractionOf(amount: Money, numerator: number, denominator: number): Money {
  const divisor = BigInt(denominator);
  return Number((2n * BigInt(amount) * BigInt(numerator) + divisor) / (2n * divisor));
}

export function sumOf<Item>(items: readonly Item[], amountOf: (item: Item) => number): number {
  return items.reduce((total, item) => total + amountOf(item), 0);
}
