import {UserError} from '../../errors.js';
import {
  claimNextJob,
  finishJob,
  releaseClaim,
  removeExpiredFiles,
  renewClaim,
} from '../../models/exportQueue.js';
import {workOn} from './work.js';

// One user's exports never take every lane.
const LANES = 3;
const JOBS_PER_OWNER = 2;
const LOOK_EVERY_MS = 5000;
const CLAIM_MS = 20000;
const BUILD_LIMIT_MS = 5 * 60 * 1000;

const runners = new WeakMap();

function createRunner(context) {
  const {db, log, now} = context;
  const running = new Map();
  let isStopping = false;
  let chores = Promise.resolve();

  const claimEnd = () => new Date(now().getTime() + CLAIM_MS);
  const logFailure = ({stack}) => log.error({stack}, 'export failed');

  function reasonFor(error, signal) {
    if (error instanceof UserError) {
      return error.message;
    }
    logFailure(error);
    return signal.aborted
      ? 'The export took too long to build.'
      : 'The export could not be built.';
  }

  async function run(job, building) {
    const {signal} = building;
    const limit = setTimeout(() => building.abort(), BUILD_LIMIT_MS);
    const outcome = await workOn(context, job, signal).catch(error =>
      isStopping && signal.aborted && error.name === 'AbortError'
        ? null
        : {error: reasonFor(error, signal)},
    );
    clearTimeout(limit);
    await (outcome ? finishJob(db, job, outcome) : releaseClaim(db, job));
  }

  async function fillLanes() {
    while (!isStopping && running.size < LANES) {
      const job = await claimNextJob(db, {
        now: now(),
        until: claimEnd(),
        jobsPerOwner: JOBS_PER_OWNER,
      });
      if (!job) {
        return;
      }
      const building = new AbortController();
      const done = run(job, building)
        .catch(logFailure)
        .then(() => {
          running.delete(job);
          wake();
        });
      running.set(job, {building, done});
    }
  }

  // Chores take turns, so that two of them never fill the same lane.
  function doChore(chore) {
    chores = chores.then(chore).catch(logFailure);
  }

  const wake = () => doChore(fillLanes);

  const lookRound = () =>
    doChore(async () => {
      for (const job of running.keys()) {
        await renewClaim(db, job, claimEnd());
      }
      await removeExpiredFiles(db, now());
      await fillLanes();
    });

  const timer = setInterval(lookRound, LOOK_EVERY_MS).unref();
  lookRound();

  // A file being built goes back to the queue. A mail under way may finish.
  async function stop() {
    isStopping = true;
    await chores;
    const lanes = [...running.values()];
    lanes.forEach(({building}) => building.abort());
    await Promise.all(lanes.map(({done}) => done));
    clearInterval(timer);
    await chores;
  }

  return {wake, stop};
}

// Works through the stored jobs, alongside any other process on the database.
// Gives the function that stops it.
export function startExportRunner(context) {
  const runner = createRunner(context);
  runners.set(context, runner);
  return runner.stop;
}

// Spares a new job the wait for the next look round.
export const wakeExportRunner = context => runners.get(context)?.wake();
