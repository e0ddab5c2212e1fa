/** Something that must be true of a release. */
export interface Check {
  claim: string;
  holds: boolean;
}

export function check(claim: string, holds: boolean): Check {
  return { claim, holds };
}

/** Holds when there are no offenders, and otherwise names them. */
export function checkNone(claim: string, offenders: string[]): Check {
  return offenders.length === 0
    ? check(claim, true)
    : check(`${claim}: found ${offenders.join(', ')}`, false);
}
