import { execFileSync } from 'node:child_process';
import { mkdirSync, renameSync, rmSync } from 'node:fs';
import path from 'node:path';

export const REPOSITORY_ROOT = path.resolve(__dirname, '..');

interface ExportOptions {
  /** Both directories are relative to the repository root. */
  projectDirectory: string;
  outputDirectory: string;
  platforms: ('web' | 'ios' | 'android')[];
}

/** Runs `expo export` and returns the absolute path of the output. */
export function exportApp(
  { projectDirectory, outputDirectory, platforms }: ExportOptions,
  extraArguments: string[] = [],
): string {
  const projectRoot = path.join(REPOSITORY_ROOT, projectDirectory);
  const outputPath = path.join(REPOSITORY_ROOT, outputDirectory);
  // Expo exports only to a directory inside the project.
  const stagingPath = path.join(projectRoot, '.cache/export');
  execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export',
      ...platforms.flatMap((platform) => ['--platform', platform]),
      ...['--output-dir', stagingPath],
      ...extraArguments,
    ],
    {
      cwd: projectRoot,
      stdio: 'inherit',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  rmSync(outputPath, { recursive: true, force: true });
  mkdirSync(path.dirname(outputPath), { recursive: true });
  renameSync(stagingPath, outputPath);
  return outputPath;
}
