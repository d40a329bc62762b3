import {execFileSync} from 'node:child_process';
import process from 'node:process';
import {URL} from 'node:url';

const moduleAt = name => JSON.stringify(new URL(name, import.meta.url).href);

// A process has one time zone, so each zone gets a process of its own.
const SCRIPT = `
  import {linesBehind} from ${moduleAt('../drill.js')};
  import {periodDays, resolvePeriod} from ${moduleAt('../periods.js')};
  const year = resolvePeriod({preset: 'yearToDate'}, {today: '2026-12-31'});
  const report = {...year, groupBy: ['month']};
  console.log(JSON.stringify([
    periodDays(year),
    linesBehind(report, ['2026-04']),
    linesBehind(report, ['2026-09'], 'lastYear'),
  ]));`;

// Santiago's clocks skip midnight itself in September.
test.each(['America/Los_Angeles', 'Pacific/Auckland', 'America/Santiago'])(
  'a device in %s asks for the same days',
  TZ => {
    const output = execFileSync(
      process.execPath,
      ['--input-type=module', '--eval', SCRIPT],
      {env: {TZ}},
    );
    expect(JSON.parse(output)).toMatchObject([
      365,
      {from: '2026-04-01', to: '2026-04-30'},
      {from: '2025-09-01', to: '2025-09-30'},
    ]);
  },
);
