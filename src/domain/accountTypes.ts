import type { AccountType } from './model';

// The first match wins, so a "Roth IRA" is a Roth. "Ira" and "Isa" are also people's names.
const TYPE_WORDS: [AccountType, RegExp][] = [
  ['Roth', /\broth\b/i],
  ['401k', /\b401 ?\(?k\b/i],
  ['IRA', /\b(IRA|ira)\b|\sIra$/],
  ['RRSP', /\b(rrsp|reer)\b/i],
  ['RRIF', /\b(rrif|ferr)\b/i],
  ['TFSA', /\b(tfsa|celi)\b/i],
  ['ISA', /\b(ISA|isa)\b|\sIsa$/],
  ['Super', /\bsuper(annuation)?\b/i],
  ['Brokerage', /\bbrokerage\b/i],
  ['Cash', /\b(cash|checking|chequing)\b/i],
];

/** The type that a new account starts with, until the user picks one. */
export function typeNamedIn(name: string): AccountType {
  return TYPE_WORDS.find(([, words]) => words.test(name))?.[0] ?? 'Other';
}
