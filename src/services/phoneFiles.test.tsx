import { waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { controlAppState } from '../../test/appState';
import { createPhoneFiles } from './phoneFiles';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CSV = { name: 'Evendraw 2027.csv', kind: 'csv', text: 'note\r\nImpôt' };
const BACKUP = { name: 'Evendraw backup.json', kind: 'json', text: '{}' };
const REPORT = { name: 'Evendraw 2027.pdf', html: '<p>2027</p>', paper: 'A4' };

const files = createPhoneFiles();
const lastShared = () => new File(shareAsync.mock.lastCall[0]);

function cachedFile(path, text) {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  return file;
}

beforeEach(() => {
  shareAsync.mockReset();
  getDocumentAsync.mockReset();
  printToFileAsync.mockImplementation(async ({ html }) => ({ uri: cachedFile('Print/1.pdf', html).uri }));
});

test('shares text under its own name and type, over an earlier copy', async () => {
  await files.shareText({ ...CSV, text: 'an earlier and much longer export' });
  await files.shareText(CSV);
  expect([lastShared().name, await lastShared().text()]).toEqual([CSV.name, CSV.text]);
  expect(shareAsync.mock.lastCall[1].mimeType).toBe('text/csv');
});

test.each([
  ['A4', 595, 842],
  ['Letter', 612, 792],
])('prints on %s and shares the PDF under its own name', async (paper, width, height) => {
  await files.sharePdf({ ...REPORT, html: paper, paper });
  expect(printToFileAsync.mock.lastCall[0]).toMatchObject({ width, height, textZoom: 100 });
  expect([lastShared().name, await lastShared().text()]).toEqual([
    REPORT.name,
    expect.stringContaining(paper),
  ]);
});

test("the page's own margins are cancelled on iOS, which would add them to its own", async () => {
  await files.sharePdf(REPORT);
  const reset = Platform.OS === 'ios' ? '<style>@page { margin: 0 }</style>' : '';
  expect(await lastShared().text()).toBe(REPORT.html + reset);
});

test('a PDF that is finished after the app was left opens no sheet until it is asked for again', async () => {
  const moveTo = controlAppState();
  printToFileAsync.mockImplementationOnce(async () => {
    moveTo('background');
    moveTo('active');
    return { uri: cachedFile('Print/1.pdf', 'late').uri };
  });
  await files.sharePdf(REPORT);
  expect(shareAsync).not.toHaveBeenCalled();
  await files.sharePdf(REPORT);
  expect(shareAsync).toHaveBeenCalledTimes(1);
});

test('a double tap opens one share sheet, and another file waits for it to close', async () => {
  let closeSheet;
  shareAsync.mockReturnValueOnce(new Promise((resolve) => (closeSheet = resolve)));
  const shares = [files.shareText(CSV), files.shareText(CSV), files.shareText(BACKUP)];
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  expect(shareAsync).toHaveBeenCalledTimes(1);

  closeSheet();
  await Promise.all(shares);
  expect(shareAsync.mock.calls.map(([uri]) => new File(uri).name)).toEqual([CSV.name, BACKUP.name]);
});

test('a failed share rejects and can be tried again', async () => {
  shareAsync.mockRejectedValueOnce(new Error('Failed to share'));
  await expect(files.shareText(CSV)).rejects.toThrow('Failed to share');
  await files.shareText(CSV);
  expect(shareAsync).toHaveBeenCalledTimes(2);
});

test.each([
  [30_000_000, 30_000_000],
  [null, 6],
])('a picked file that the picker sizes as %s has %d bytes', async (size, bytes) => {
  const { uri } = cachedFile('DocumentPicker/1.txt', 'Impôt');
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri, name: 'renamed.txt', size }] });

  const [picked, doubleTapped] = await Promise.all([files.pick(), files.pick()]);
  expect(picked).toMatchObject({ name: 'renamed.txt', bytes });
  expect(await picked.readText()).toBe('Impôt');
  expect(doubleTapped).toBeNull();
  expect(getDocumentAsync.mock.calls).toEqual([[{ copyToCacheDirectory: Platform.OS === 'ios' }]]);
});

test('cancelling the picker gives null', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await files.pick()).toBeNull();
});

test('clearing removes shared, printed and picked files, and nothing else', async () => {
  await files.shareText(BACKUP);
  ['Print/2.pdf', 'DocumentPicker/2.json', 'font.ttf'].forEach((path) => cachedFile(path, 'x'));
  await files.clearCache();
  await files.clearCache();
  expect(Paths.cache.list().map(({ name }) => name)).toEqual(['font.ttf']);
});
