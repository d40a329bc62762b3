import {Platform} from 'react-native';
import {downloadFile} from '@dr.pogodin/react-native-fs';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import Share from 'react-native-share';
import {openReport, press, sentTo} from './support';

const XLSX =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
const PDF_FILE = {
  url: 'file:///caches/exports/report.pdf',
  type: 'application/pdf',
  failOnCancel: false,
};

const answerJob = ({body: {format}}) => ({
  status: 201,
  body: {id: 7, status: 'sent', format, fileName: `report.${format}`},
});

async function openSheet(answer = answerJob) {
  const app = await openReport({answers: {'POST /exports': answer}});
  await press('Export');
  return app;
}

const shared = async () => {
  await waitFor(() => expect(Share.open).toHaveBeenCalledTimes(1));
  return Share.open.mock.lastCall[0];
};

const {OS} = Platform;
beforeEach(() => jest.clearAllMocks());
afterEach(() => {
  Platform.OS = OS;
});

test.each(['ios', 'android'])(
  'on %s, Share/Save saves the file and hands it to the share sheet',
  async platform => {
    const {requests} = await openSheet();
    Platform.OS = platform;
    await press('Share/Save');
    expect(await shared()).toEqual({
      url: 'file:///caches/exports/report.xlsx',
      type: XLSX,
      failOnCancel: false,
    });
    expect(downloadFile).toHaveBeenCalledWith({
      fromUrl: expect.stringMatching(/\/exports\/7\/file$/),
      headers: {Authorization: expect.stringMatching(/^Bearer /)},
      toFile: '/caches/exports/report.xlsx',
      cacheable: false,
    });
    expect(sentTo(requests, 'POST /exports')[0].body.spec).toEqual({
      kind: 'report',
      metric: 'netSales',
      groupBy: ['customer'],
      from: '2026-03-01',
      to: '2026-03-31',
      filters: {},
    });
  },
);

test('the chosen format is the one shared', async () => {
  await openSheet();
  fireEvent.press(screen.getByRole('radio', {name: 'PDF'}));
  await press('Share/Save');
  expect(await shared()).toEqual(PDF_FILE);
});

test('on iOS, Print previews the PDF and prints from the share sheet', async () => {
  await openSheet();
  Platform.OS = 'ios';
  await press('Print');
  await screen.findByText('Print preview');
  expect(screen.UNSAFE_getByType('WebView').props).toEqual({
    source: {uri: PDF_FILE.url},
    originWhitelist: ['file://*'],
  });
  expect(Share.open).not.toHaveBeenCalled();
  fireEvent.press(screen.getAllByRole('button', {name: 'Print'}).at(-1));
  expect(await shared()).toEqual(PDF_FILE);
});

test('on Android, Print hands the PDF to the system, viewers included', async () => {
  await openSheet();
  Platform.OS = 'android';
  await press('Print');
  expect(await shared()).toEqual({...PDF_FILE, showAppsToView: true});
  expect(screen.queryByText('Print preview')).toBeNull();
});

test('a broken download is not shared, and can be retried', async () => {
  await openSheet();
  downloadFile.mockImplementationOnce(() => ({
    promise: Promise.reject(new Error('reset')),
  }));
  await press('Share/Save');
  await screen.findByText(/Can't reach the server/);
  expect(Share.open).not.toHaveBeenCalled();
  await press('Retry');
  expect((await shared()).type).toBe(XLSX);
});

test('a share sheet that fails says so', async () => {
  await openSheet();
  Share.open.mockRejectedValueOnce(new Error('not_available'));
  await press('Share/Save');
  expect(
    await screen.findByText('The file could not be opened on this device.'),
  ).toBeOnTheScreen();
});

test('too large an export asks for a narrower one, with no retry', async () => {
  await openSheet(() => ({
    status: 413,
    body: {error: 'too_large', message: 'Narrow the period or filters.'},
  }));
  await press('Share/Save');
  await screen.findByText('Narrow the period or filters.');
  expect(screen.queryByRole('button', {name: 'Retry'})).toBeNull();
});
