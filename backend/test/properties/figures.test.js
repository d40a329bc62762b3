import fc from 'fast-check';
import {expectAgreement} from './agreements.js';
import {history} from './histories.js';
import {anyQuestion} from './questions.js';
import {openTwins} from './twins.js';

// For a longer search: PROPERTY_SEED=100 PROPERTY_HISTORIES=50.
const FIRST_SEED = Number(process.env.PROPERTY_SEED ?? 1);
const HISTORIES = Number(process.env.PROPERTY_HISTORIES ?? 6);
const QUESTIONS_A_STEP = 40;

const seeds = Array.from({length: HISTORIES}, (_, at) => FIRST_SEED + at);

test.each(seeds)(
  'after each import of random history %d, every role gets the answers of the stand-in',
  async seed => {
    const [steps] = fc.sample(fc.noBias(history), {seed, numRuns: 1});
    const twins = await openTwins();
    try {
      for (const [turn, step] of steps.entries()) {
        await twins.take(step);
        await fc.assert(
          fc.asyncProperty(anyQuestion, question =>
            expectAgreement(twins, question),
          ),
          {
            seed: seed * 100 + turn,
            numRuns: QUESTIONS_A_STEP,
            unbiased: true,
            includeErrorInReport: true,
          },
        );
      }
    } finally {
      await twins.close();
    }
  },
);
