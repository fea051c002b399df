import { act, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { openParent, press, renderApp } from './support/renderApp';
import { memoryBackend } from './support/memoryBackend';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en', regionCode: 'NL', decimalSeparator: ',' }],
  getCalendars: () => [{ timeZone: 'Europe/Amsterdam', firstWeekday: 2, uses24hourClock: true }],
}));

// As in an Android release: a bundled picture is a resource name, marked as downloaded, and no file.
jest.mock('expo-asset', () => ({
  Asset: class {
    constructor(fields) {
      Object.assign(this, fields);
    }
    static fromModule() {
      return new this({ type: 'webp', uri: 'resource', localUri: 'resource', downloaded: true });
    }
    async downloadAsync() {
      return this.downloaded ? this : { localUri: 'file:///mock/cache/picture' };
    }
  },
}));

function fileWith(name, text) {
  const file = new File(Paths.cache, name);
  file.write(text);
  return file;
}

beforeEach(() => shareAsync.mockClear());

async function openExports({ extraEntries = 0 } = {}) {
  const home = memoryBackend();
  const zoe = await home.addChild('Zoë');
  await home.approve(await home.report(await home.addTask('<b>Bed</b>', [zoe]), zoe));
  const [entry] = home.books.shelf('ledger').values();
  for (let count = 0; count < extraEntries; count++) {
    home.books.shelf('ledger').set(`extra${count}`, { ...entry, id: `extra${count}`, delta: 1 });
  }
  await renderApp(home);
  await openParent('/parent/exports');
  return home;
}

async function shared() {
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
  const [uri, options] = shareAsync.mock.lastCall;
  return { name: uri.split('/').at(-1), text: await new File(uri).text(), ...options };
}

test('the chart is printed and shared with its pictures inside it', async () => {
  fileWith('picture', 'fox');
  await openExports();
  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
  await press('Print');
  await waitFor(() => expect(printAsync).toHaveBeenCalled());
  const [{ html, ...paper }] = printAsync.mock.lastCall;
  expect(paper).toMatchObject({ width: 595, height: 842 });
  expect(html).toContain(`webp;base64,${btoa('fox')}`);
  expect(html).toContain('&lt;b&gt;Bed');
  expect(screen.queryByText(/could not be made/)).toBeNull();

  printToFileAsync.mockResolvedValueOnce(fileWith('printed.pdf', '%PDF'));
  await press('Share as PDF');
  expect(await shared()).toEqual({
    name: 'tidyfinch-chart-2027-01-04.pdf',
    text: '%PDF',
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });

  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINTING_JOB_FAILED' });
  await press('Print');
  await screen.findByText(/could not be made/);
});

test('a long ledger is shared whole or not at all', async () => {
  const home = await openExports({ extraEntries: 1000 });
  const { readList } = home.backend;
  let held;
  const holdLaterPages = (source, after) =>
    after ? new Promise((resolve, reject) => (held = { resolve, reject })) : readList(source);

  home.backend.readList = holdLaterPages;
  await press('Export: Points history');
  await screen.findByText('500 rows gathered');
  await press('Cancel');
  await act(async () => held.resolve([]));
  expect(shareAsync).not.toHaveBeenCalled();

  home.backend.readList = readList;
  await press('Export: Points history');
  const { name, text, mimeType } = await shared();
  const lines = text.split('\r\n');
  expect([name, mimeType, lines.length]).toEqual(['tidyfinch-points-2027-01-07.csv', 'text/csv', 1002]);
  expect(lines.at(-1)).toBe('2027-01-07;09:00;Zoë;Task;<b>Bed</b>;1;1005;');

  home.backend.readList = holdLaterPages;
  await press('Export: Points history');
  await screen.findByText('500 rows gathered');
  await act(async () => held.reject(new Error('No connection')));
  await screen.findByText('Connect to the internet to continue');
  expect(shareAsync).toHaveBeenCalledTimes(1);
});

test('a full disk leaves no file behind', async () => {
  await openExports();
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('No space left on device');
  });
  await press("Export: All the family's data");
  await screen.findByText(/could not be saved/);
  expect(new File(Paths.cache, 'exports', 'tidyfinch-family-2027-01-07.json').exists).toBe(false);
  expect(shareAsync).not.toHaveBeenCalled();
});
