import {fireEvent, screen} from '@testing-library/react-native';
import {SAMPLE, SAMPLE_USERS} from '../../src/services/api/standIn/index.js';

// In the stand-in it is 15 April 2026, and the newest invoice is of the 14th.
export const QUARTER = '2026-Q2';

export const goalOf = (repCode, netSalesTarget, fields) => ({
  id: Number(repCode.slice(1)),
  repCode,
  quarter: QUARTER,
  netSalesTarget,
  placementsTarget: null,
  setByName: 'Sample colleague',
  updatedAt: '2026-04-01T09:00:00.000Z',
  ...fields,
});

// The sample company, with a manager of R1, R2 and R3, who has no sales.
export const teamData = (goals = []) => ({
  goals,
  reps: [...SAMPLE.reps, {code: 'R3', name: 'Sample Rep 3'}],
  users: Object.values(SAMPLE_USERS).map(user =>
    user.role === 'manager'
      ? {...user, managedRepCodes: ['R1', 'R2', 'R3']}
      : user,
  ),
});

export const ok = body => ({status: 200, body});

const SUGGESTIONS = {R1: {netSalesTarget: 84000, placementsTarget: null}};

// The editors' own calls, which the stand-in lacks.
export const planAnswers = ({data}) => ({
  'GET /goals/history': () => ok({changes: []}),
  'GET /goals/plan': ({query: {quarter, basis}}) =>
    ok({
      quarter,
      reps: data.reps.map(({code, name}) => ({
        repCode: code,
        name,
        goal:
          data.goals.find(
            goal => goal.repCode === code && goal.quarter === quarter,
          ) ?? null,
        lastQuarter: {quarter: '2026-Q1', netSales: 100000, goal: null},
        lastYear: {quarter: '2025-Q2', netSales: 80000},
        suggestion: (basis && SUGGESTIONS[code]) ?? null,
      })),
    }),
});

export async function press(name) {
  fireEvent.press(await screen.findByRole('button', {name}));
}

export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

export const writes = requests =>
  requests.filter(({method}) => method !== 'GET');
