import { z } from 'zod/v3';

import type { CalendarDate, Ledger } from '@/domain/model';

import { FlawedLedger, FLAWS } from './format/flaws';
import { parseLedger } from './format/parseLedger';
import { dateSchema } from './format/schema';
import { FORMAT_VERSION } from './format/version';
import { isLedgerKey } from './store/keys';

export interface Backup {
  ledger: Ledger;
  madeOn: CalendarDate;
}

type BackupReading = ({ ok: true } & Backup) | { ok: false; message: string };

interface ChosenFile {
  name: string;
  bytes: number;
  readText(): Promise<string>;
}

const APP = 'Evendraw';
const MAX_BYTES = 25_000_000;

const CHOOSE_A_BACKUP = 'Choose a file with a name that starts with “evendraw-backup”.';
const TRY_ANOTHER = 'Try another copy, or an earlier backup.';

const MESSAGES = {
  tooLarge: `This file is over 25 MB, which is too large to be a backup. ${CHOOSE_A_BACKUP}`,
  unopened: 'This file could not be opened. Check that it is a backup and has finished downloading.',
  empty: `This file is empty. ${TRY_ANOTHER}`,
  pdf: `This is a PDF, not a backup. ${CHOOSE_A_BACKUP}`,
  csv: `This is a tax export, not a backup. ${CHOOSE_A_BACKUP}`,
  dump: `This is a copy of damaged records, not a backup. ${CHOOSE_A_BACKUP}`,
  cutShort: `This file is cut short or damaged. ${TRY_ANOTHER}`,
  otherApp: `This file was made by another app. ${CHOOSE_A_BACKUP}`,
  unknown: `This file is not an Evendraw backup. ${CHOOSE_A_BACKUP}`,
  newer: 'This backup was made by a newer version of Evendraw. Update the app, then try again.',
};

const headerSchema = z.object({ version: z.number().int().positive() });
const bodySchema = z.object({ madeOn: dateSchema, ledger: z.unknown() });

export function backupFile(ledger: Ledger, today: CalendarDate): { name: string; text: string } {
  return {
    name: `evendraw-backup-${today}.json`,
    text: JSON.stringify({ app: APP, version: FORMAT_VERSION, madeOn: today, ledger }),
  };
}

/** Changes nothing and never rejects. What a file holds decides what it is, whatever its name. */
export async function readBackup(file: ChosenFile): Promise<BackupReading> {
  if (file.bytes > MAX_BYTES) return refused(MESSAGES.tooLarge);

  let text: string;
  try {
    // Trimming also drops a byte-order mark.
    text = (await file.readText()).trim();
  } catch {
    // A phone may refuse to read a PDF as text.
    return refused(/\.pdf$/i.test(file.name) ? MESSAGES.pdf : MESSAGES.unopened);
  }

  let data: unknown;
  try {
    data = JSON.parse(text);
  } catch {
    return refused(whyNotJson(text));
  }
  return readJson(data);
}

function whyNotJson(text: string): string {
  if (text === '') return MESSAGES.empty;
  if (text.startsWith('%PDF')) return MESSAGES.pdf;
  // A spreadsheet may have saved it again with quotes or semicolons.
  if (/^"?date\W+account\W+type\W+amount\W+note/i.test(text)) return MESSAGES.csv;
  return text.startsWith('{') || text.includes(`"${APP}"`) ? MESSAGES.cutShort : MESSAGES.unknown;
}

function readJson(data: unknown): BackupReading {
  if (typeof data !== 'object' || data === null) return refused(MESSAGES.unknown);
  if (!('app' in data) || data.app !== APP) {
    return refused(Object.keys(data).some(isLedgerKey) ? MESSAGES.dump : MESSAGES.otherApp);
  }

  const version = headerSchema.safeParse(data).data?.version;
  if (version === undefined) return flawed(FLAWS.shape);
  if (version > FORMAT_VERSION) return refused(MESSAGES.newer);

  const body = bodySchema.safeParse(data).data;
  if (!body) return flawed(FLAWS.date);
  try {
    return { ok: true, ledger: parseLedger(body.ledger, version), madeOn: body.madeOn };
  } catch (error) {
    return flawed(error instanceof FlawedLedger ? error.message : FLAWS.shape);
  }
}

const refused = (message: string): BackupReading => ({ ok: false, message });

const flawed = (flaw: string): BackupReading => refused(`This backup has ${flaw}. ${TRY_ANOTHER}`);
