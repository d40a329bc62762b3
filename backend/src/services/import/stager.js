import {foldCode} from '../../../../common/codes.js';
import {FILTER_DIMENSIONS} from '../../../../common/groupings.js';
import {detached} from './cells/once.js';
import {filledBits} from './filledColumns.js';
import {spoolWriter} from './spool.js';

// Past this many, codes are forgotten and staged again when next seen, so that
// no file can fill the memory.
const CODES_REMEMBERED = 100000;

const ESCAPES = {'\\': '\\\\', '\t': '\\t', '\n': '\\n', '\r': '\\r'};
const escaped = text => text.replace(/[\\\t\n\r]/g, sign => ESCAPES[sign]);
const nullable = value => value ?? '\\N';
const flag = value => (value ? 't' : 'f');

const haveSameHead = (a, b) =>
  a.number === b.number &&
  a.type === b.type &&
  a.isVoid === b.isVoid &&
  a.day === b.day &&
  a.customerCode === b.customerCode &&
  a.customerName === b.customerName &&
  a.repCode === b.repCode &&
  a.repName === b.repName &&
  a.area === b.area;

// Writes lines to the spool, as rows of the tables in models/import/staging.js.
export function createStager(descriptors) {
  const mentions = spoolWriter(descriptors.mentions);
  const runs = spoolWriter(descriptors.runs);
  const lines = spoolWriter(descriptors.lines);
  const latestByCode = Object.fromEntries(
    FILTER_DIMENSIONS.map(dimension => [dimension, new Map()]),
  );
  const facts = {filledColumns: 0, hasBlankCost: false};
  let lastRef = 0;
  let run = null;

  function mention(dimension, code, name = '', brand = '', unit = '') {
    if (!code) {
      return 0;
    }
    const latest = latestByCode[dimension];
    const known = latest.get(code);
    if (known?.name === name && known.brand === brand && known.unit === unit) {
      return known.ref;
    }
    const brandRef = mention('brand', brand);
    if (latest.size >= CODES_REMEMBERED) {
      latest.clear();
    }
    const ref = (lastRef += 1);
    const kept = detached({code, name, brand, unit, ref});
    latest.set(kept.code, kept);
    const texts = [foldCode(code), code, name]
      .map(text => escaped(text.normalize()))
      .join('\t');
    mentions.add(
      `${ref}\t${dimension}\t${texts}\t${brandRef}\t${escaped(unit)}\n`,
    );
    return ref;
  }

  function endRun() {
    const {first} = run;
    const cells = [
      run.id,
      first.row,
      first.type,
      flag(first.isVoid),
      escaped(foldCode(first.number)),
      escaped(first.number),
      first.day,
      mention('customer', first.customerCode, first.customerName),
      mention('rep', first.repCode, first.repName),
      mention('area', first.area),
      run.lineCount,
      run.amount,
      run.filledColumns,
    ];
    runs.add(`${cells.join('\t')}\n`);
    facts.filledColumns |= run.filledColumns;
  }

  function add(line) {
    if (!run || !haveSameHead(line, run.first)) {
      if (run) {
        endRun();
      }
      const id = (run?.id ?? 0) + 1;
      run = {id, first: line, lineCount: 0, amount: 0, filledColumns: 0};
    }
    if (line.isVoid) {
      return;
    }
    const isCredit = line.type === 'credit';
    run.lineCount += 1;
    // A flagged return says nothing about how the file signs its sales.
    run.amount += line.isReturn && !isCredit ? 0 : line.amount;
    run.filledColumns |= filledBits(line);
    facts.hasBlankCost ||= line.cost === null;
    const item = mention(
      'item',
      line.sku,
      line.description,
      line.brand,
      line.unit,
    );
    const isFlagged = line.isReturn === null ? null : flag(line.isReturn);
    const ownText =
      item || !line.description ? null : escaped(line.description);
    lines.add(
      `${run.id}\t${run.lineCount}\t${nullable(line.lineNo)}\t${item}\t${flag(isCredit)}\t${flag(item)}\t${nullable(isFlagged)}\t${line.amount}\t${line.promo}\t${nullable(line.cost)}\t${nullable(line.qty)}\t${nullable(ownText)}\n`,
    );
  }

  function finish() {
    if (run) {
      endRun();
    }
    [mentions, runs, lines].forEach(writer => writer.flush());
    return facts;
  }

  return {add, finish};
}
