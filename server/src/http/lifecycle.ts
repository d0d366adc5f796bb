import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

// Longer than the slowest endpoint's timeout, so that requests in flight can finish.
const SHUTDOWN_TIMEOUT_MS = 45_000;

export interface HttpListener {
  server: Server;
  port: number;
}

/** Port 0 selects an ephemeral port. Without `host`, listens on every interface. */
export async function startHttpServer(
  requestListener: RequestListener,
  port: number,
  host?: string,
): Promise<HttpListener> {
  const server = createServer(requestListener).listen(port, host);
  await once(server, 'listening');
  return { server, port: (server.address() as AddressInfo).port };
}

/** On SIGINT or SIGTERM, drains `server` and then calls `releaseResources`. */
export function registerShutdown(server: Server, releaseResources: () => unknown): void {
  server.once('close', releaseResources);
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      server.close();
      setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();
    });
  }
}
