import {GROUPINGS} from '../../../../common/groupings.js';
import {MAX_REPORT_ROWS} from '../../../../common/limits.js';
import {METRICS} from '../../../../common/metrics.js';
import {reportQuery} from '../../../../common/schemas/reports.js';
import {SORTS} from '../../../../common/sorting.js';
import {validated} from '../../errors.js';
import {buildReport} from '../../services/reports.js';
import {reportText} from '../reportText.js';
import {withContext} from '../withContext.js';

const namesIn = table => Object.keys(table).join(', ');

async function printReport({json, ...flags}) {
  const query = validated(reportQuery, flags);
  await withContext(async ({db, settings}) => {
    const report = await db.asOwner(tx => buildReport(tx, query), {
      readOnly: true,
    });
    console.log(
      json
        ? JSON.stringify(report)
        : reportText(report, query, settings.company),
    );
  });
}

export function define(command) {
  command
    .option('--metric <name>', namesIn(METRICS), 'netSales')
    .option('--group-by <a[,b]>', `up to two of ${namesIn(GROUPINGS)}`)
    .requiredOption('--from <day>', 'the first day, as YYYY-MM-DD')
    .requiredOption('--to <day>', 'the last day, as YYYY-MM-DD')
    .option('--filters <json>', 'such as {"rep":["R1"],"brand":["Acme"]}')
    .option('--sort <column>', SORTS.join(', '))
    .option('--limit <rows>', `at most ${MAX_REPORT_ROWS}`)
    .option('--json', 'print the body of GET /reports, with money in cents')
    .action(printReport);
}
