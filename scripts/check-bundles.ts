import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const DEVELOPMENT_SOURCE = /^\/(dev|bench|e2e|tests|scripts|server)\//;
const BROWSER_SOURCE =
  /^\/app\/.*(\/web\/|\.web\.)|^\/node_modules\/(react-dom|tesseract\.js|idb-keyval)\//;

/** Throws unless the source maps under `directory` list only sources that belong in a release. */
export function assertReleaseSources(directory: string, target: 'web' | 'phones'): void {
  const sources = readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => /\.(js|hbc)\.map$/.test(fileName))
    .flatMap(
      (fileName) =>
        (JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')) as { sources: string[] })
          .sources,
    );
  if (!sources.includes('/app/index.ts'))
    throw new Error(`No source map under ${directory} lists /app/index.ts`);
  const forbidden = sources.filter(
    (source) =>
      DEVELOPMENT_SOURCE.test(source) || (target === 'phones' && BROWSER_SOURCE.test(source)),
  );
  if (forbidden.length > 0)
    throw new Error(`The ${target} bundles contain ${forbidden.join(', ')}`);
}
