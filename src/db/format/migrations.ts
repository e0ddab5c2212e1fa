type Migration = (ledger: unknown) => unknown;

/** The first turns a ledger of version 1 into one of version 2, and so on. A released step never changes. */
export const MIGRATIONS: Migration[] = [];
