import {EXPORT_STRINGS} from '../constants/strings/exports';
import {ENDPOINTS, api} from './api';

const FIRST_WAIT_MS = 100;
const LONGEST_WAIT_MS = 1000;
const WAIT_GROWTH = 1.3;
const POLLING = {headers: {'X-Background': '1'}};

const pause = ms => new Promise(resolve => setTimeout(resolve, ms));

// Gives the job once it is sent. A failed one is thrown, as the error's `job`.
export async function runExport(request, key) {
  const headers = key && {'Idempotency-Key': key};
  let job = await api.post(ENDPOINTS.exports, request, {headers});
  let wait = FIRST_WAIT_MS;
  while (job.status === 'pending') {
    await pause(wait);
    wait = Math.min(wait * WAIT_GROWTH, LONGEST_WAIT_MS);
    job = await api.get(ENDPOINTS.exportJob(job.id), undefined, POLLING);
  }
  if (job.status === 'failed') {
    throw Object.assign(new Error(EXPORT_STRINGS.failed(job.error)), {job});
  }
  return job;
}

// Gives a function that mails an export, and never twice to one address: the
// same request repeats its key, and a corrected one skips those who have it.
export function createExportMailer() {
  const delivered = new Set();
  let last = null;
  return async request => {
    const text = JSON.stringify(request);
    const copyFor = address => `${request.format} ${address}`;
    if (last?.text !== text) {
      const recipients = request.recipients.filter(
        to => !delivered.has(copyFor(to)),
      );
      const key = `${Date.now()}-${Math.random()}`;
      last = {text, key, request: {...request, recipients}};
    }
    try {
      await runExport(last.request, last.key);
    } catch (error) {
      error.job?.delivered?.forEach(to => delivered.add(copyFor(to)));
      throw error;
    }
  };
}
