import {rm} from 'node:fs/promises';

export default () =>
  rm(process.env.TEST_SCRATCH, {recursive: true, force: true});
