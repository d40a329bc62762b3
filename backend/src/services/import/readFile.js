import {UserError} from '../../errors.js';
import {bitsOf} from './filledColumns.js';
import {findLayout, mappingOf} from './layout/index.js';
import {NAME_FOR_CODE} from './lineReader.js';
import {readRows} from './readRows.js';
import {quoted} from './refusals.js';
import {createStager} from './stager.js';
import {openTables} from './tables/index.js';

function offeredFields(columns) {
  const codesFromNames = Object.keys(NAME_FOR_CODE).filter(
    code => columns[NAME_FOR_CODE[code]],
  );
  return [
    ...Object.keys(columns),
    ...codesFromNames,
    ...(columns.unit_cost ? ['cost'] : []),
  ];
}

// A refusal from here on shows the columns that the file was read by.
export const withMapping = mapping => error => {
  if (error instanceof UserError) {
    Object.assign(error.details, mappingOf(mapping));
  }
  throw error;
};

// Reads a file's lines into the spool, and gives all else that storing them
// needs. It takes and gives plain data, so that it can run in another thread.
export async function readFile(request, onProgress) {
  const {size, tables} = await openTables(request.filePath, request.given);
  const layout = findLayout(tables, request);
  const {table, columns, headersKey, remembered, map, notes} = layout;
  const stager = createStager(request.descriptors);
  const {skipped, formats} = await readRows(layout, request, {
    onLine: stager.add,
    onProgress: ({rows, bytesRead}) =>
      onProgress({step: 'reading', rows, share: bytesRead && bytesRead / size}),
  }).catch(withMapping(layout));
  return {
    ...stager.finish(),
    ...mappingOf(layout),
    given: request.given,
    remembered,
    map,
    headersKey,
    offeredColumns: bitsOf(offeredFields(columns)),
    formats: {...formats, encoding: table.encoding, sheet: table.sheet},
    skipped,
    notes: columns.unit_cost
      ? [...notes, `Cost is ${quoted(columns.unit_cost)} times the quantity.`]
      : notes,
  };
}
