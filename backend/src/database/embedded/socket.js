import {once} from 'node:events';
import {chmod, rm} from 'node:fs/promises';
import net from 'node:net';
import path from 'node:path';
import {createInterface} from 'node:readline';
import {unavailable} from '../../errors.js';
import {answerTo, connectionOver, createCaller} from './calls.js';

// While the server holds the embedded database, commands reach it through this
// socket, one JSON message a line. Each socket connection is one turn.
const SOCKET_NAME = 'database.sock';

// A socket's address has room for about 100 bytes, and DATA_DIR may be longer.
function inFolder(folder, openSocket) {
  const previous = process.cwd();
  process.chdir(folder);
  try {
    return openSocket();
  } finally {
    process.chdir(previous);
  }
}

const messagesFrom = socket =>
  createInterface({input: socket}).on('error', () => socket.destroy());

// JSON leaves these two unescaped, and newer Node versions end a line at them.
const send = (socket, message) =>
  socket.write(
    `${JSON.stringify(message).replaceAll('\u2028', '\\u2028').replaceAll('\u2029', '\\u2029')}\n`,
  );

function serveTurn(engine, socket) {
  let endTurn;
  let work = engine.takeTurn().then(release => {
    endTurn = release;
  });
  messagesFrom(socket).on('line', line => {
    work = work.then(async () => {
      const answer = await answerTo(() => {
        const {method, args} = JSON.parse(line);
        return engine.call(method, ...args);
      });
      send(socket, answer);
    });
  });
  socket.on('error', () => socket.destroy());
  // A command that was killed leaves its transaction open.
  socket.on('close', async () => {
    await work;
    await answerTo(() => engine.call('exec', 'rollback'));
    endTurn();
  });
}

export async function shareEngine(engine, dataDir) {
  const socketPath = path.join(dataDir, SOCKET_NAME);
  await rm(socketPath, {force: true});
  const server = net.createServer(socket => serveTurn(engine, socket));
  inFolder(dataDir, () => server.listen({path: SOCKET_NAME, exclusive: true}));
  await once(server, 'listening');
  await chmod(socketPath, 0o600);
  return async function stopSharing() {
    inFolder(dataDir, () => server.close());
    await once(server, 'close');
  };
}

const serverStopped = () =>
  unavailable('The server stopped while this command was using its database.');

async function connect(dataDir) {
  const socket = inFolder(dataDir, () => net.connect(SOCKET_NAME));
  await once(socket, 'connect').catch(() => {
    throw serverStopped();
  });
  const caller = createCaller(message => send(socket, message));
  messagesFrom(socket).on('line', line => caller.receive(JSON.parse(line)));
  socket.on('error', () => socket.destroy());
  socket.on('close', () => caller.fail(serverStopped()));
  return connectionOver(caller.call, () => socket.destroy());
}

// Null when no server is sharing the folder.
export async function joinServer(dataDir) {
  try {
    (await connect(dataDir)).release();
    return {connect: () => connect(dataDir), close: async () => {}};
  } catch {
    return null;
  }
}
