import {
  Worker,
  isMainThread,
  parentPort,
  workerData,
} from 'node:worker_threads';
import {UserError} from '../../errors.js';
import {readFile} from './readFile.js';

// A large file would otherwise keep a server from its other requests. With a
// heap of its own, a workbook that is too much for it ends the thread alone.
const HEAP_MEGABYTES = 2048;

export const readInThread = request =>
  new Promise((resolve, reject) => {
    new Worker(new URL(import.meta.url), {
      workerData: {importRequest: request},
      resourceLimits: {maxOldGenerationSizeMb: HEAP_MEGABYTES},
    })
      .on('message', ({file, refused}) =>
        file
          ? resolve(file)
          : reject(new UserError(refused.message, refused.options)),
      )
      .on('error', reject);
  });

if (!isMainThread && workerData?.importRequest) {
  try {
    parentPort.postMessage({
      file: await readFile(workerData.importRequest, () => {}),
    });
  } catch (error) {
    if (!(error instanceof UserError)) {
      throw error;
    }
    const {message, code, details} = error;
    parentPort.postMessage({refused: {message, options: {code, ...details}}});
  }
}
