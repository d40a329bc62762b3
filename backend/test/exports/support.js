import {setTimeout as sleep} from 'node:timers/promises';
import {readXlsx} from 'hucre/xlsx';
import {extractText} from 'unpdf';
import {startExportRunner} from '../../src/services/exports/runner.js';
import {openCompany} from '../support/company.js';

export const MARCH = {from: '2026-03-01', to: '2026-03-31'};

export const BY_CUSTOMER = {kind: 'report', groupBy: ['customer'], ...MARCH};

// A company whose export jobs are worked on, as under `serve`.
export async function openExportingCompany(options) {
  const company = await openCompany(options);
  const stopRunner = startExportRunner(company.context);
  return {
    ...company,
    async close() {
      await stopRunner();
      await company.close();
    },
  };
}

export async function settled(http, {id}) {
  for (;;) {
    const {body} = await http.get(`/exports/${id}`).expect(200);
    if (body.status !== 'pending') {
      return body;
    }
    await sleep(25);
  }
}

export async function finishedJob(http, request, headers = {}) {
  const {body} = await http
    .post('/exports')
    .set(headers)
    .send({format: 'xlsx', spec: BY_CUSTOMER, ...request});
  expect(body).toHaveProperty('status');
  return settled(http, body);
}

export const fileOf = (http, {id}) =>
  http.get(`/exports/${id}/file`).responseType('blob');

export async function exportedFile(http, format, spec) {
  const job = await finishedJob(http, {format, spec});
  expect(job).toMatchObject({status: 'sent', error: null});
  return (await fileOf(http, job).expect(200)).body;
}

// The sheet, with its rows split at the frozen header and the blank row.
export async function readSheet(bytes) {
  const [sheet] = (await readXlsx(bytes, {readStyles: true})).sheets;
  const top = sheet.freezePane.rows;
  const gap = sheet.rows.findIndex(row => row.every(cell => cell === null));
  return {
    heading: sheet.rows.slice(0, top - 1).map(([text]) => text),
    header: sheet.rows[top - 1],
    rows: sheet.rows.slice(top, gap),
    footer: sheet.rows.slice(gap + 1),
    // Row 0 is the first below the header.
    cellAt: (row, column) => sheet.cells.get(`${top + row},${column}`),
  };
}

// The text of each page.
export const readPages = async bytes =>
  (await extractText(new Uint8Array(bytes))).text;

export const exportedSheet = async (http, spec) =>
  readSheet(await exportedFile(http, 'xlsx', spec));

export const exportedPages = async (http, spec) =>
  readPages(await exportedFile(http, 'pdf', spec));
