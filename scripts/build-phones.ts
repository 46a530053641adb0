import { assertReleaseSources } from './check-bundles';
import { exportApp } from './export-app';

// The Hermes compiler has no Linux binary for Arm.
const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';

const outputPath = exportApp(
  { projectDirectory: '.', outputDirectory: 'dist/phones', platforms: ['ios', 'android'] },
  ['--source-maps', ...(hasHermesCompiler ? [] : ['--no-bytecode'])],
);
assertReleaseSources(outputPath, 'phones');
