import { buildServer, compressWebBuild } from './build-server';
import { buildServiceWorker } from './build-service-worker';
import { assertReleaseSources } from './check-bundles';
import { exportApp } from './export-app';
import { preparePublicDirectories } from './prepare-public';
import { splitStartupBundle } from './split-startup-bundle';

async function buildProduction(): Promise<void> {
  preparePublicDirectories();
  const outputPath = exportApp(
    { projectDirectory: '.', outputDirectory: 'dist/web', platforms: ['web'] },
    ['--source-maps'],
  );
  assertReleaseSources(outputPath, 'web');
  splitStartupBundle(outputPath);
  await buildServiceWorker(outputPath);
  await compressWebBuild(outputPath);
  await buildServer();
}

void buildProduction();
