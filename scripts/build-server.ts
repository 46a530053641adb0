import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants } from 'node:zlib';

import { build } from 'esbuild';

const COMPRESSIBLE_FILE = /\.(js|css|html|json|svg|ttf|wasm)$/;
/** The maximum of 11 is over ten times slower. */
const BROTLI_OPTIONS = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

export async function buildServer(): Promise<void> {
  await build({
    absWorkingDir: path.join(__dirname, '..'),
    entryPoints: ['server/index.ts'],
    outfile: 'dist/server/index.js',
    bundle: true,
    packages: 'external',
    platform: 'node',
    target: 'node20',
  });
}

/** Writes a `.br` file beside each compressible file; the server sends it in place of the original. */
export async function compressWebBuild(directory: string): Promise<void> {
  const relativePaths = await readdir(directory, { recursive: true });
  await Promise.all(
    relativePaths
      .filter((relativePath) => COMPRESSIBLE_FILE.test(relativePath))
      .map(async (relativePath) => {
        const filePath = path.join(directory, relativePath);
        const compressed = await promisify(brotliCompress)(
          await readFile(filePath),
          BROTLI_OPTIONS,
        );
        await writeFile(`${filePath}.br`, compressed);
      }),
  );
}
