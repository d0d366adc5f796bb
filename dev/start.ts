import { concurrently } from 'concurrently';
import { existsSync } from 'node:fs';

import { SERVER_PORT } from './ports';

const serverPort = process.env.PORT || String(SERVER_PORT);
const env = {
  PORT: serverPort,
  EXPO_PUBLIC_SERVER_PORT: serverPort,
  // Lazy bundles cannot be served from outside the project root, which is dev/.
  EXPO_NO_METRO_LAZY: '1',
  // Nothing here needs an Expo account or the internet.
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
};

const commands = [
  'tsx dev/startFakeAiServer.ts',
  'expo start dev --dev-client --scheme najimi {@}',
];
if (existsSync('server/node_modules')) {
  commands.push('npm run dev --prefix server');
} else {
  console.warn('Starting without the server. To install its packages, run: npm ci --prefix server');
}

// Raw output leaves the terminal to Expo, whose QR code and key commands need it.
concurrently(
  commands.map((command) => ({ command, env })),
  { raw: true, killOthersOn: ['success', 'failure'], additionalArguments: process.argv.slice(2) },
).result.catch(() => {
  process.exitCode = 1;
});
