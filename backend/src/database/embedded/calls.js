// The embedded database is called across a thread, and from a command across
// a socket too. Both carry {method, args} one way and an answer the other.

export async function answerTo(work) {
  try {
    return {result: await work()};
  } catch ({message, code, constraint, detail}) {
    return {failure: {message, code, constraint, detail}};
  }
}

// Answers come in the order of their calls.
export function createCaller(send) {
  const waiting = [];
  let lastingFailure = null;
  return {
    call: (method, ...args) =>
      new Promise((resolve, reject) => {
        if (lastingFailure) {
          reject(lastingFailure);
          return;
        }
        send({method, args});
        waiting.push({resolve, reject});
      }),
    receive({result, failure}) {
      const {resolve, reject} = waiting.shift();
      if (failure) {
        reject(Object.assign(new Error(failure.message), failure));
      } else {
        resolve(result);
      }
    },
    fail(error) {
      lastingFailure ??= error;
      waiting.splice(0).forEach(({reject}) => reject(lastingFailure));
    },
  };
}

export const connectionOver = (call, release) => ({
  query: (sql, params = []) => call('query', sql, params),
  exec: sql => call('exec', sql),
  async copyIn(target, chunks) {
    for await (const chunk of chunks) {
      await call('copy', target, chunk);
    }
  },
  copyOut: sql => call('copyOut', sql),
  release,
});
