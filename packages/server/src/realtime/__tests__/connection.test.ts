import { once } from 'node:events';
import { expect, onTestFinished, test } from 'vitest';
import { WebSocket, WebSocketServer } from 'ws';
import { Connection } from '../connection.ts';

test('a client that stops reading is dropped', async () => {
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  await once(server, 'listening');
  const client = new WebSocket(`ws://127.0.0.1:${server.address().port}`);
  onTestFinished(() => {
    client.terminate();
    server.close();
  });
  const [[socket]] = await Promise.all([
    once(server, 'connection'),
    once(client, 'open'),
  ]);
  const connection = new Connection(socket);

  client.pause();
  for (let index = 0; index < 500; index += 1) {
    connection.sendText('x'.repeat(100_000));
  }

  expect(connection.isOpen).toBe(false);
});
