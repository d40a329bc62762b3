import {screen, waitFor} from '@testing-library/react-native';
import {ROUTES} from '../../src/constants/routes';
import {renderApp} from '../support';
import {press} from './support';

const actor = {name: 'Sample admin', email: 'admin@example.com'};
const targets = netSalesTarget => ({netSalesTarget, placementsTarget: 5});

const entries = [
  [
    'account_changed',
    {role: {from: 'rep', to: 'analyst'}, repCode: {from: 'R1', to: null}},
    actor,
  ],
  [
    'goal_changed',
    {repKey: 'r1', before: targets(100000), after: targets(250050)},
    actor,
  ],
  ['goal_deleted', {repKey: 'r1', before: targets(100), after: null}, actor],
  [
    'import_finished',
    {lines: 12000, replaced: 0, total: -5000, removedTotal: 1250},
    null,
  ],
  [
    'export_requested',
    {
      format: 'pdf',
      recipients: [],
      filters: {rep: ['R1', 'R2']},
      isRetry: false,
    },
    actor,
  ],
  ['signin_failed', {reason: 'Wrong code', address: '192.0.2.1'}, null],
].map(([action, details, by], id) => ({
  id,
  action,
  details,
  actor: by,
  subject: 'Subject',
  at: '2026-04-15T12:00:00Z',
}));

function pageOf({query}) {
  const body = query.cursor
    ? {entries: entries.slice(3), nextCursor: null}
    : {entries: entries.slice(0, 3), nextCursor: 3};
  return {status: 200, body};
}

test('the log puts entries into words, pages on, and filters by topic', async () => {
  const {requests} = await renderApp({
    role: 'admin',
    route: ROUTES.auditLog,
    answers: {'GET /admin/audit': pageOf},
  });
  await press('Show older entries');
  for (const text of [
    'Role: Sales rep → Analyst · Rep code: R1 → none',
    'Goal: $1,000.00 → $2,500.50',
    'Goal: $1.00 · Placements: 5',
    /^Lines: 12,000 · Net sales: [-−]\$50\.00 · Net sales removed: \$12\.50$/,
    'Format: pdf · Rep: R1, R2',
    'Reason: Wrong code · From: 192.0.2.1',
    /from the command line$/,
  ]) {
    await screen.findByText(text);
  }
  expect(screen.queryByText('Show older entries')).toBeNull();

  await press('Goals', 'radio');
  await waitFor(() =>
    expect(requests.at(-1).query).toEqual({q: '', topic: 'goal'}),
  );
});
