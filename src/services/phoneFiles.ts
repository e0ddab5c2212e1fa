import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { createQueue } from '@/db/queue';

import { onAppState } from './appState';
import type { Files, PickedFile } from './types';

const SHARED_FOLDER = 'Shared';
/** expo-print and expo-document-picker choose their own folders. */
const CACHE_FOLDERS = [SHARED_FOLDER, 'Print', 'DocumentPicker'];

const FILE_TYPES = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
};

const PAPER_POINTS = { A4: { width: 595, height: 842 }, Letter: { width: 612, height: 792 } };
/**
 * Android takes its margins from the page's `@page` rule. iOS would add those to its own, and prints a
 * fifteenth larger, so there the rule is cancelled and narrower margins leave the page the same room.
 */
const IOS_MARGINS = { top: 25, right: 25, bottom: 25, left: 25 };
const MARGIN_RESET = Platform.OS === 'ios' ? '<style>@page { margin: 0 }</style>' : '';

async function pickFile(): Promise<PickedFile | null> {
  // Any type may be picked, since mail and editors rename a backup. Android reads it in place:
  // a copy is made on the main thread, so a video picked by mistake would freeze the app.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: Platform.OS === 'ios' });
  const asset = assets?.[0];
  if (!asset) return null;
  const file = new File(asset.uri);
  return { name: asset.name, bytes: asset.size ?? file.size, readText: () => file.text() };
}

export function createPhoneFiles(): Files {
  const inTurn = createQueue();
  const sharing = new Map<string, Promise<void>>();
  let isPicking = false;

  /** One share sheet can be open. A double tap joins it, and another file waits for it to close. */
  function share(
    name: string,
    kind: keyof typeof FILE_TYPES,
    fill: (file: File) => Promise<void>,
  ): Promise<void> {
    const shared =
      sharing.get(name) ??
      inTurn(async () => {
        const folder = new Directory(Paths.cache, SHARED_FOLDER);
        folder.create({ idempotent: true });
        const file = new File(folder, name);
        let wasLeft = false;
        const stopWatching = onAppState('background', () => (wasLeft = true));
        await fill(file).finally(stopWatching);
        // The app may have locked since, and a sheet that opened now would stand above the lock.
        if (wasLeft) return;
        // The file stays afterwards: on Android the receiving app may read it later.
        await shareAsync(file.uri, FILE_TYPES[kind]);
      }).finally(() => sharing.delete(name));
    sharing.set(name, shared);
    return shared;
  }

  return {
    shareText: ({ name, kind, text }) => share(name, kind, async (file) => file.write(text)),

    sharePdf: ({ name, html, paper }) =>
      share(name, 'pdf', async (file) => {
        const page = { ...PAPER_POINTS[paper], margins: IOS_MARGINS, textZoom: 100 };
        const { uri } = await printToFileAsync({ html: html + MARGIN_RESET, ...page });
        await new File(uri).move(file, { overwrite: true });
      }),

    async pick() {
      if (isPicking) return null;
      isPicking = true;
      return pickFile().finally(() => (isPicking = false));
    },

    async clearCache() {
      for (const name of CACHE_FOLDERS) {
        const folder = new Directory(Paths.cache, name);
        if (folder.exists) folder.delete();
      }
    },
  };
}
