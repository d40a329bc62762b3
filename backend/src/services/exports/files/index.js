import {once} from 'node:events';
import {Worker} from 'node:worker_threads';

const WORKER = new URL('./worker.js', import.meta.url);

// The file is written on a thread of its own, so that requests go on meanwhile.
export async function writeFile(format, table, signal) {
  const worker = new Worker(WORKER);
  try {
    worker.postMessage({format, table});
    const [bytes] = await once(worker, 'message', {signal});
    return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  } finally {
    await worker.terminate();
  }
}
