import {
  compareQuery,
  linesQuery,
  optionsQuery,
  reportQuery,
} from '../../../common/schemas/reports.js';
import {validated} from '../errors.js';
import {buildComparison} from '../services/comparisons.js';
import {describeInvoice} from '../services/invoices.js';
import {listLines} from '../services/lines.js';
import {listOptions} from '../services/options.js';
import {buildReport} from '../services/reports.js';

const answering = (schema, service) => async (req, res) => {
  const query = validated(schema, {...req.query});
  res.json(await req.scoped(tx => service(tx, query)));
};

export const getReport = answering(reportQuery, buildReport);
export const getComparison = answering(compareQuery, buildComparison);
export const getLines = answering(linesQuery, listLines);
export const getOptions = answering(optionsQuery, listOptions);

export async function getInvoice(req, res) {
  res.json(await req.scoped(tx => describeInvoice(tx, req.params.id)));
}
