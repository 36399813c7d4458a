import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { AppState, Platform } from 'react-native';

import { phonePrinter } from '@/platform/printer';
import { phoneShareSheet } from '@/platform/shareSheet';
import { addCacheFile, fakeDisk } from '@/test/support/fakeExpoFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('@/test/support/fakeExpoFileSystem'));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const printMock = printToFileAsync as jest.Mock;
const printPage = () => phonePrinter.printPdf('<head></head>', 'pdf/id/quote-1.pdf');

beforeEach(() => {
  jest.useFakeTimers();
  fakeDisk.files.clear();
  printMock.mockReset().mockImplementation(async () => addCacheFile('Print/output.pdf', 'PDF'));
});

describe('phonePrinter', () => {
  it('asks for A4, with margins from the one source that the platform honors', async () => {
    await printPage();
    const platformOptions =
      Platform.OS === 'ios'
        ? { html: '<head></head>', margins: { top: 42, right: 42, bottom: 42, left: 42 } }
        : { html: expect.stringContaining('@page { margin: 42pt; }'), textZoom: 100 };
    expect(printMock).toHaveBeenCalledWith({ width: 595, height: 842, ...platformOptions });
  });

  it('moves the output over an older file', async () => {
    await printPage();
    await printPage();
    expect([...fakeDisk.files.keys()]).toEqual(['file:///documents/pdf/id/quote-1.pdf']);
  });

  it('starts the next job only when a hanging one has timed out', async () => {
    printMock.mockReturnValueOnce(new Promise(() => undefined));
    const results = Promise.allSettled([printPage(), printPage()]);
    await jest.advanceTimersByTimeAsync(59_000);
    expect(printMock).toHaveBeenCalledTimes(1);
    await jest.advanceTimersByTimeAsync(1_000);
    expect(await results).toMatchObject([{ status: 'rejected' }, { status: 'fulfilled' }]);
  });
});

describe('phoneShareSheet', () => {
  it('passes a file URI and the MIME type', async () => {
    AppState.currentState = 'active';
    await phoneShareSheet.shareFile('exports/report.csv', 'text/csv');
    expect(shareAsync).toHaveBeenCalledWith('file:///documents/exports/report.csv', { mimeType: 'text/csv' });
  });

  it('resolves only when the app is active again', async () => {
    AppState.currentState = 'background';
    const onResolved = jest.fn();
    const sharing = phoneShareSheet.shareFile('exports/report.csv', 'text/csv').then(onResolved);
    await jest.advanceTimersByTimeAsync(5_000);
    expect(onResolved).not.toHaveBeenCalled();

    jest.mocked(AppState.addEventListener).mock.lastCall![1]('active');
    await sharing;
    expect(onResolved).toHaveBeenCalled();
  });
});
