import {once} from 'node:events';
import {parentPort} from 'node:worker_threads';

// A thread loads only the library of its own format.
const WRITERS = {
  xlsx: async () => (await import('./xlsx.js')).writeXlsx,
  pdf: async () => (await import('./pdf.js')).writePdf,
};

const [{format, table}] = await once(parentPort, 'message');
const write = await WRITERS[format]();
parentPort.postMessage(await write(table));
