import { exportApp } from './export-app';
import { preparePublicDirectories } from './prepare-public';
import { splitStartupBundle } from './split-startup-bundle';

preparePublicDirectories();
const outputPath = exportApp(
  { projectDirectory: 'dev', outputDirectory: 'dist/dev', platforms: ['web'] },
  process.argv.slice(2),
);
splitStartupBundle(outputPath);
