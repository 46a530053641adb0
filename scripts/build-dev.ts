import { addCompileHint } from './add-compile-hint';
import { exportApp } from './export-app';
import { preparePublicDirectories } from './prepare-public';

preparePublicDirectories();
const outputPath = exportApp(
  { projectDirectory: 'dev', outputDirectory: 'dist/dev', platforms: ['web'] },
  process.argv.slice(2),
);
addCompileHint(outputPath);
