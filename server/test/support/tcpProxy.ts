import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { onTestFinished } from 'vitest';

/** Forwards a loopback port to `target` until the test ends, and simulates outages. */
export async function startTcpProxy(target) {
  const sockets = new Set();
  let mode = 'forward';

  function forwardData(source, destination) {
    sockets.add(source);
    source.on('data', (chunk) => mode === 'forward' && destination.write(chunk));
    source.on('error', () => destination.destroy());
    source.on('close', () => destination.destroy());
  }

  function destroySockets() {
    sockets.forEach((socket) => socket.destroy());
  }

  const server = createServer((clientSocket) => {
    const targetSocket = connect(target);
    forwardData(clientSocket, targetSocket);
    forwardData(targetSocket, clientSocket);
    if (mode === 'reset') destroySockets();
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => {
    server.close();
    destroySockets();
  });

  return {
    port: server.address().port,
    /** `reset` closes every connection. `drop` keeps connections open and discards their data. */
    setMode(nextMode: 'forward' | 'reset' | 'drop') {
      mode = nextMode;
      if (mode === 'reset') destroySockets();
    },
  };
}
