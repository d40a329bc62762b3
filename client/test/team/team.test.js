import {screen} from '@testing-library/react-native';
import {ROUTES} from '../../src/constants/routes';
import {renderApp} from '../support';
import {goalOf, ok, press, teamData, type} from './support';

const GOALS = [
  goalOf('R1', 91000, {placementsTarget: 4}),
  goalOf('R2', 910000),
];

const openTeam = (options, goals = GOALS) =>
  renderApp({
    role: 'manager',
    route: ROUTES.team,
    data: teamData(goals),
    ...options,
  });

const repOrder = () =>
  screen
    .getAllByText(/^Sample Rep \d$/)
    .map(node => node.props.children.at(-1))
    .join('');

describe('Team', () => {
  test('says who is ahead, behind or without a goal, and how pace is measured', async () => {
    await openTeam();
    await screen.findByText('27.5%');
    for (const text of [
      '$110.00 ahead',
      '$900.00 behind',
      'No goal',
      '1 of 4',
      '7.5% of goal',
      /evenly over the quarter's 91 calendar days. By Apr 14 \(the newest invoice\), day 14, \$1,540.00 is due/,
      'The goal covers 2 of 3 reps',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('opens the lines of the reps who have a goal', async () => {
    const {navigation} = await openTeam();
    await press(/^Sold by the 2 of 3 reps with a goal \$750\.00/);
    await screen.findByText(/^\d+ invoice lines$/);
    expect(navigation.getCurrentRoute().params.filters).toEqual({
      rep: ['R1', 'R2'],
    });
  });

  test('sorts by any column, and keeps reps without a goal last', async () => {
    await openTeam({width: 1280});
    await screen.findByText('27.5%');
    expect(repOrder()).toBe('123');
    for (const [column, order] of [
      ['% of goal', '213'],
      ['Net sales', '213'],
      ['Net sales', '312'],
      ['Rep', '123'],
      ['Rep', '321'],
    ]) {
      await press(`Sort by ${column}`);
      expect([column, repOrder()]).toEqual([column, order]);
    }
  });

  test('never shows a goal that was missed as 100%', async () => {
    await openTeam({params: {quarter: '2026-Q1'}}, [
      goalOf('R1', 100040, {quarter: '2026-Q1'}),
    ]);
    expect(await screen.findByText('99.9%')).toBeOnTheScreen();
    expect(screen.getByText('$0.40 short')).toBeOnTheScreen();
  });

  test('early in a quarter, leads to the closed one and on to the new goals', async () => {
    const {navigation} = await openTeam({}, [
      goalOf('R1', 80000, {quarter: '2026-Q1'}),
    ]);
    expect(
      await screen.findByText('No goal set for this quarter.'),
    ).toBeOnTheScreen();
    await press(/Q1 2026 closed at 125.0% of goal/);
    await press(/Set the goals for Q2 2026/);
    expect(navigation.getCurrentRoute()).toMatchObject({
      name: ROUTES.teamGoals,
      params: {quarter: '2026-Q2'},
    });
  });

  test('opens the lines behind a rep’s net sales', async () => {
    const {navigation} = await openTeam();
    await press('Net sales $500.00, invoice lines of Sample Rep 2');
    expect(navigation.getCurrentRoute()).toMatchObject({
      name: ROUTES.lines,
      params: {from: '2026-04-01', to: '2026-06-30', filters: {rep: ['R2']}},
    });
  });

  test('offers an admin no way to set goals', async () => {
    await openTeam({role: 'admin'});
    await screen.findByText('27.5%');
    expect(
      screen.queryAllByRole('button', {name: /(set|edit) (the )?goal/i}),
    ).toEqual([]);
  });

  test('offers to retry when the server fails', async () => {
    const answers = {'GET /team': () => ({status: 500})};
    await openTeam({answers});
    await screen.findByText('The server could not do this. Try again.');
    delete answers['GET /team'];
    await press('Retry');
    expect(await screen.findByText('27.5%')).toBeOnTheScreen();
  });
});

describe('a rep', () => {
  test('lands on their own page, with what is left to do', async () => {
    await openTeam({role: 'rep'});
    await screen.findByRole('heading', {name: 'Sample Rep 1'});
    for (const text of [
      'Ahead of pace',
      '$660.00',
      '$60.00',
      /^Set by Sample colleague/,
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
    expect(screen.queryByText('Edit goal')).toBeNull();
  });

  test('reads why a placement counts, and opens its invoice', async () => {
    const {navigation} = await openTeam({role: 'rep'});
    await press(/No purchase since Apr 14, 2025/);
    expect(navigation.getCurrentRoute()).toMatchObject({
      name: ROUTES.invoice,
      params: {id: '8'},
    });
  });

  test('sees provisional placements marked', async () => {
    await openTeam({role: 'rep', params: {quarter: '2025-Q1'}});
    expect(await screen.findAllByText('Provisional')).toHaveLength(2);
    expect(screen.getByText(/earlier purchases are unknown/)).toBeOnTheScreen();
  });

  test('searches placements on the server, and keeps the box when nothing matches', async () => {
    const answers = {
      'GET /team/R1/placements': ({query}) =>
        ok({...query, placements: [], groups: [], count: 0}),
    };
    const {requests} = await openTeam({role: 'rep', answers});
    await type('Search customers or items', ' fig ');
    await screen.findByText(/^Nothing matches/);
    expect(requests.at(-1).query).toEqual({
      quarter: '2026-Q2',
      groupBy: 'customer',
      q: 'fig',
    });
    expect(screen.getByDisplayValue(' fig ')).toBeOnTheScreen();
  });

  test('is refused another rep’s page', async () => {
    await openTeam({role: 'rep', route: ROUTES.rep, params: {repCode: 'R2'}});
    expect(
      await screen.findByText("You don't have access to this data."),
    ).toBeOnTheScreen();
  });
});
