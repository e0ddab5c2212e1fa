interface Column {
  name: string;
  /** Set when the values often repeat. The column's cells are then positions in this list. */
  choices?: unknown[];
}

/** Records with each field's name, and each much-repeated value, written once. Launch pays for every stored byte. */
interface Table {
  columns: Column[];
  rows: unknown[][];
}

export const isTable = (data: unknown): data is Table =>
  typeof data === 'object' && data !== null && 'rows' in data;

/** Every record must have the same fields. */
export function toTable<Item extends object>(records: Item[]): Table {
  const rows = records.map((): unknown[] => []);
  const columns = Object.keys(records[0] ?? {}).map((name): Column => {
    const values = records.map((record) => record[name as keyof Item]);
    const distinct = [...new Set(values)];
    const choices = 2 * distinct.length <= values.length ? distinct : undefined;
    const positions = new Map(choices?.map((value, position) => [value, position]));
    values.forEach((value, row) => rows[row]?.push(choices ? positions.get(value) : value));
    return { name, choices };
  });
  return { columns, rows };
}

export function fromTable({ columns, rows }: Table): unknown[] {
  const blank: Record<string, unknown> = Object.fromEntries(columns.map(({ name }) => [name, null]));
  return rows.map((cells) => {
    const record = { ...blank };
    columns.forEach(({ name, choices }, column) => {
      record[name] = choices ? choices[cells[column] as number] : cells[column];
    });
    return record;
  });
}
