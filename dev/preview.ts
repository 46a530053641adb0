import { existsSync } from 'node:fs';
import path from 'node:path';

import closeWithGrace from 'close-with-grace';

import { API_PORT, exitWithError, startDevServices } from './server/start-services';

async function startPreview(): Promise<void> {
  const webDirectory = path.join(__dirname, '../dist/dev');
  if (!existsSync(webDirectory)) throw new Error('dist/dev is missing; run "npm run build:dev"');
  const url = `http://localhost:${API_PORT}`;
  const stopServices = await startDevServices({
    host: 'localhost',
    apiUrl: url,
    appUrl: url,
    appOrigins: [],
    webDirectory,
  });
  closeWithGrace({ delay: 2000, logger: false }, async ({ err }) => {
    if (err) console.error(err);
    await stopServices();
  });
}

startPreview().catch(exitWithError);
