import {screen} from '@testing-library/react-native';
import {ROUTES} from '../../src/constants/routes';
import {createStandIn} from '../../src/services/api/standIn/index.js';
import {renderApp} from '../support';
import {
  QUARTER,
  goalOf,
  ok,
  planAnswers,
  press,
  teamData,
  type,
  writes,
} from './support';

function open(route, goals) {
  const standIn = createStandIn(teamData(goals));
  const params = {repCode: 'R1', quarter: QUARTER};
  return renderApp({
    role: 'manager',
    route,
    params,
    standIn,
    answers: planAnswers(standIn),
  });
}

describe('the goal editor', () => {
  const AMOUNT = 'Net sales target (USD)';

  test('says how it reads the amount, and saves it in cents', async () => {
    const {standIn} = await open(ROUTES.goalEditor);
    await type(AMOUNT, '10,000.5');
    await type('Placements target (optional)', '12');
    expect(await screen.findByText('Reads as $10,000.50')).toBeOnTheScreen();
    await press('Save goal');
    await screen.findByText('Goal saved.');
    expect(standIn.data.goals).toMatchObject([
      {
        repCode: 'R1',
        quarter: QUARTER,
        netSalesTarget: 1000050,
        placementsTarget: 12,
      },
    ]);
  });

  test.each([
    ['', 'Enter a target amount.'],
    ['10.000', 'Write the amount like 10,000.00.'],
    ['0', 'The target must be above 0 and at most 10,000,000,000.00.'],
    [
      '10,000,000,000.01',
      'The target must be above 0 and at most 10,000,000,000.00.',
    ],
  ])('refuses "%s" before any call', async (text, message) => {
    const {requests} = await open(ROUTES.goalEditor);
    await type(AMOUNT, text);
    await press('Save goal');
    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(writes(requests)).toEqual([]);
  });

  test('keeps what was typed after a failed save, and asks before leaving', async () => {
    const {answers} = await open(ROUTES.goalEditor);
    answers['POST /goals'] = () => ({status: 500});
    await type(AMOUNT, '750');
    await press('Save goal');
    await screen.findByText('The server could not do this. Try again.');
    await press('Back');
    await press('Keep editing');
    expect(screen.getByDisplayValue('750')).toBeOnTheScreen();
  });

  test('shows each rep’s own goal as the rep is changed', async () => {
    await open(ROUTES.goalEditor, [goalOf('R1', 50000), goalOf('R2', 70000)]);
    await screen.findByDisplayValue('500.00');
    await press(/^\$500.00$/);
    await press(/Sample Rep 2/);
    expect(await screen.findByDisplayValue('700.00')).toBeOnTheScreen();
  });
});

describe('the team’s goals', () => {
  const goalField = number => `Net sales goal, Sample Rep ${number}`;

  test('are filled in from a basis, and only changes are saved, in one call', async () => {
    const {answers, requests} = await open(ROUTES.teamGoals, [
      goalOf('R2', 70000),
    ]);
    answers['PUT /goals'] = () => ok({goals: []});
    await type('Plus (%)', '5');
    await press('Fill in');
    await screen.findByDisplayValue('840.00');
    expect(requests.at(-1).query).toEqual({
      quarter: QUARTER,
      basis: 'lastYearSales',
      percent: '5',
    });
    expect(screen.getByText('$1,540.00')).toBeOnTheScreen();
    await press('Save goals');
    await screen.findByText('Goals saved.');
    expect(writes(requests).map(({body}) => body)).toEqual([
      {
        quarter: QUARTER,
        goals: [
          {
            repCode: 'R1',
            netSalesTarget: 84000,
            placementsTarget: null,
            updatedAt: null,
          },
        ],
      },
    ]);
  });

  test('are not overwritten by a fill, or deleted, without a question', async () => {
    const {requests} = await open(ROUTES.teamGoals, [goalOf('R1', 50000)]);
    await press('Fill in');
    await screen.findByText('Replace 1 amount?');
    await press('Cancel');
    expect(screen.getByDisplayValue('500.00')).toBeOnTheScreen();
    await type(goalField(1), '');
    await press('Save goals');
    expect(await screen.findByText('Delete 1 goal?')).toBeOnTheScreen();
    expect(writes(requests)).toEqual([]);
  });

  test('are not saved while any field is wrong', async () => {
    const {requests} = await open(ROUTES.teamGoals);
    await type(goalField(1), '100');
    await type(goalField(2), '1,00');
    await type('Placements, Sample Rep 3', '4');
    await press('Save goals');
    await screen.findByText(
      'Nothing was saved. Check the fields of Sample Rep 2 and 1 more.',
    );
    expect(
      screen.getByText('Write the amount like 10,000.00.'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Enter a target amount.')).toBeOnTheScreen();
    expect(writes(requests)).toEqual([]);
  });
});
