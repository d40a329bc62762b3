import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {fileURLToPath} from 'node:url';

const CLI = fileURLToPath(new URL('../../src/scripts/cli.js', import.meta.url));

// Node in a process of its own, which sees no settings but the given ones.
export function startNode(env, args, {input, cwd} = {}) {
  const child = spawn(process.execPath, args, {
    env: {PATH: process.env.PATH, ...env},
    cwd: cwd ?? process.env.TEST_SCRATCH,
  });
  child.stdin.end(input);
  const output = {stdout: '', stderr: ''};
  for (const stream of Object.keys(output)) {
    child[stream].setEncoding('utf8').on('data', text => {
      output[stream] += text;
      child.emit('output');
    });
  }
  const ended = once(child, 'close').then(([status]) => ({status, ...output}));
  return {
    ended,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return ended;
    },
    // Waits for the pattern on either stream, and gives its match.
    async printed(pattern) {
      const match = () => (output.stdout + output.stderr).match(pattern);
      while (!match()) {
        const result = await Promise.race([once(child, 'output'), ended]);
        if ('status' in result && !match()) {
          throw new Error(`It ended without ${pattern}: ${output.stderr}`);
        }
      }
      return match();
    },
  };
}

export const startCommand = (env, args, options) =>
  startNode(env, [CLI, ...args], options);

// Gives {status, stdout, stderr}.
export const runCommand = (...args) => startCommand(...args).ended;

export async function startServing(env, options) {
  const command = startCommand({PORT: '0', ...env}, ['serve'], options);
  const [, url] = await command.printed(/serving at (\S+)\/app\//);
  return {...command, url};
}

// What a command that fails plainly gives.
export const refusal = words => ({
  status: 1,
  stdout: '',
  stderr: expect.stringContaining(words),
});
