import { copyFileSync, mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';

import { buildSync } from 'esbuild';
import { version as tesseractVersion } from 'tesseract.js/package.json';

import { MODEL_BY_LANGUAGE, WORKER_PATH } from '../app/platform/recognition/web/protocol';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
/** tesseract.js loads the fastest of these builds that the browser supports. */
const CORE_VARIANTS = ['relaxedsimd-lstm', 'simd-lstm', 'lstm'];

/** The URL path of the tesseract.js files. It contains the version, so they can be cached forever. */
export const TESSERACT_PATH = `${path.posix.dirname(WORKER_PATH)}/tesseract-${tesseractVersion}`;

function listSourceFiles(): string[] {
  const paths = [require.resolve('tesseract.js')];
  return [
    'tesseract.js/dist/worker.min.js',
    ...CORE_VARIANTS.map((variant) => `tesseract.js-core/tesseract-core-${variant}.wasm.js`),
    ...Object.values(MODEL_BY_LANGUAGE).map(
      (model) => `@tesseract.js-data/${model}/4.0.0_best_int/${model}.traineddata.gz`,
    ),
  ].map((specifier) => require.resolve(specifier, { paths }));
}

/** Writes the desktop recognizer's worker, engine and models to `<publicDirectory>/recognizer`. */
export function copyRecognizerAssets(
  publicDirectory = path.join(PROJECT_DIRECTORY, 'public'),
): void {
  const tesseractDirectory = path.join(publicDirectory, TESSERACT_PATH);
  rmSync(path.dirname(tesseractDirectory), { recursive: true, force: true });
  mkdirSync(tesseractDirectory, { recursive: true });
  for (const file of listSourceFiles()) {
    copyFileSync(file, path.join(tesseractDirectory, path.basename(file)));
  }
  buildSync({
    entryPoints: [path.join(PROJECT_DIRECTORY, 'app/platform/recognition/web/worker.ts')],
    outfile: path.join(publicDirectory, WORKER_PATH),
    define: { TESSERACT_PATH: JSON.stringify(TESSERACT_PATH) },
    bundle: true,
    minify: true,
    target: 'es2022',
  });
}
