import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import pg from 'pg';
import { onTestFinished } from 'vitest';

/** A TCP proxy in front of PostgreSQL, so that a test can take the database away from one server. */
export async function startDatabaseProxy(databaseUrl) {
  const { host, port, user, password, database } = new pg.Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set();
  let isStopped = false;
  let heldStatement;

  const server = createServer((socket) => {
    if (isStopped) return socket.destroy();
    sockets.add(socket);
    async function* holdStatement(chunks) {
      for await (const chunk of chunks) {
        if (heldStatement && chunk.includes(heldStatement.text)) heldStatement.resolve();
        else yield chunk;
      }
    }
    pipeline(socket, holdStatement, connect(target), socket, () => sockets.delete(socket));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  function stop() {
    isStopped = true;
    for (const socket of sockets) socket.destroy();
  }
  onTestFinished(() => {
    stop();
    server.close();
  });
  const credentials = [user, password ?? ''].map(encodeURIComponent).join(':');
  return {
    url: `postgres://${credentials}@127.0.0.1:${server.address().port}/${database}`,
    stop,
    start() {
      isStopped = false;
    },
    /** Resolves when a client sends `text`, which then never reaches PostgreSQL. */
    interceptStatement: (text) => new Promise((resolve) => (heldStatement = { text, resolve })),
  };
}
