import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import closeWithGrace from 'close-with-grace';

import { preparePublicDirectories } from '../scripts/prepare-public';
import { API_PORT, exitWithError, startDevServices } from './server/start-services';

const APP_PORT = Number(process.env.APP_PORT ?? 8081);

function findLanAddress(): string {
  const address = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
  if (!address) throw new Error('--lan requires a network interface with an IPv4 address');
  return address;
}

async function startDevelopment(): Promise<void> {
  const { lan: isLan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
  const hostname = isLan ? findLanAddress() : 'localhost';
  const apiUrl = `http://${hostname}:${API_PORT}`;

  preparePublicDirectories();
  const stopServices = await startDevServices({
    host: isLan ? '0.0.0.0' : 'localhost',
    apiUrl,
    appUrl: `http://localhost:${APP_PORT}`,
    appOrigins: ['localhost', '127.0.0.1', hostname].map((host) => `http://${host}:${APP_PORT}`),
    webDirectory: null,
  });

  const expoArguments = ['start', 'dev', '--dev-client', '--web', '--port', String(APP_PORT)];
  const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: path.join(__dirname, '..'),
    env: {
      ...process.env,
      EXPO_PUBLIC_API_URL: apiUrl,
      // The URL of a lazy chunk cannot name a module outside dev/.
      EXPO_NO_METRO_LAZY: '1',
      // The root tsconfig.json covers dev/, so Expo must not generate another.
      EXPO_NO_TYPESCRIPT_SETUP: '1',
    },
    stdio: 'inherit',
  });
  expo.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  closeWithGrace({ delay: 2000, logger: false }, async ({ err }) => {
    if (err) console.error(err);
    expo.removeAllListeners('exit').kill();
    await stopServices();
  });
}

startDevelopment().catch(exitWithError);
