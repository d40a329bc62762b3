import {refusal, runCommand} from '../support/commands.js';

test.each(['serve', 'demo', 'import', 'report', 'user', 'backup', 'restore'])(
  '%s has help, whatever the settings',
  async name => {
    expect(await runCommand({PORT: 'bad'}, [name, '--help'])).toEqual({
      status: 0,
      stdout: expect.stringContaining(`Usage: sales-reporting ${name}`),
      stderr: '',
    });
  },
);

test.each([
  [[], 'Usage: sales-reporting'],
  [['reprot'], 'Did you mean report?'],
  [['serve', '--fast'], "unknown option '--fast'"],
  [['backup'], "missing required argument 'file'"],
])('%j fails plainly', async (args, words) => {
  expect(await runCommand({}, args)).toEqual(refusal(words));
});
