import { cpSync, rmSync } from 'node:fs';
import path from 'node:path';
import { copyRecognizerAssets } from './copy-recognizer-assets';
import { REPOSITORY_ROOT } from './export-app';

/** Completes public/ and mirrors it to dev/, since Expo serves none from outside a project. */
export function preparePublicDirectories(): void {
  copyRecognizerAssets();
  const mirrorPath = path.join(REPOSITORY_ROOT, 'dev/public');
  rmSync(mirrorPath, { recursive: true, force: true });
  cpSync(path.join(REPOSITORY_ROOT, 'public'), mirrorPath, { recursive: true });
}
