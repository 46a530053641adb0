import { MAX_TAB_NAME_LENGTH } from '../../../../contract/limits';
import { truncateText } from '../../../../contract/text';
import { groupBy } from '../../../data/groupBy';
import { exceedsLength } from '../../editor/splitBody';
import type { Job } from '../job';
import { MANIFEST_PAGE_DIRECTORY, MANIFEST_PATH, type Manifest } from '../manifest';
import type { ArchivedFile } from '../zip/zipReader';
import { readExportedNotes, readManifest, type FileTaker } from './exportedNotes';
import type { SourceGroup } from './source';
import { createTextGroup, isTextFile, readTextNotes } from './textFiles';

/** Hidden files, and what macOS and Windows add to a directory. */
const SYSTEM_PATH = /(^|\/)(\.|__MACOSX\/|(thumbs\.db|desktop\.ini)$)/i;

function isUserFile({ path }: ArchivedFile): boolean {
  return !SYSTEM_PATH.test(path);
}

function getParentPath({ path }: ArchivedFile): string {
  return path.slice(0, Math.max(0, path.lastIndexOf('/')));
}

function getTopDirectory({ path }: ArchivedFile): string {
  return path.slice(0, Math.max(0, path.indexOf('/')));
}

/** Names a directory by its path below `rootDirectory`, dropping ancestors that do not fit. */
function buildTabName(directory: string, rootDirectory: string | undefined): string {
  const segments = directory.split('/').slice(rootDirectory && directory !== rootDirectory ? 1 : 0);
  while (segments.length > 1 && exceedsLength(segments.join(' / '), MAX_TAB_NAME_LENGTH))
    segments.shift();
  return truncateText(segments.join(' / ').trim(), MAX_TAB_NAME_LENGTH).trimEnd();
}

/** Each directory that holds a text file becomes a tab. Top-level files go into the current tab. */
function listDirectoryGroups(files: ArchivedFile[], job: Job): SourceGroup[] {
  const userFiles = files.filter(isUserFile);
  const topDirectories = [...new Set(userFiles.map(getTopDirectory))];
  const rootDirectory = topDirectories.length === 1 ? topDirectories[0] : undefined;
  return [...groupBy(userFiles, getParentPath)]
    .sort(([left], [right]) => (left < right ? -1 : 1))
    .map(([directory, directoryFiles]) => {
      const name = directoryFiles.some(isTextFile) ? buildTabName(directory, rootDirectory) : '';
      return createTextGroup(name === '' ? null : { name }, directoryFiles, job);
    });
}

/** Files that the manifest does not describe, or whose page is damaged, are imported as text. */
async function listExportGroups(
  manifest: Manifest,
  files: ArchivedFile[],
  job: Job,
): Promise<SourceGroup[]> {
  const untakenFiles = new Map(files.map((file) => [file.path, file]));
  const takeFile: FileTaker = (path) => {
    const file = untakenFiles.get(path);
    untakenFiles.delete(path);
    return file;
  };
  await job.passCheckpoint();
  const filesByDirectory = groupBy(files, getTopDirectory);
  await job.passCheckpoint();
  const pageDirectoryFiles = filesByDirectory.get(MANIFEST_PAGE_DIRECTORY) ?? [];
  filesByDirectory.set(MANIFEST_PAGE_DIRECTORY, pageDirectoryFiles.filter(isTextFile));

  const tabGroups = manifest.tabs.map(({ directory, pagePaths, ...tab }): SourceGroup => {
    const tabFiles = filesByDirectory.get(directory) ?? [];
    filesByDirectory.delete(directory);
    return {
      tab,
      noteCount: tabFiles.filter(({ path }) => path.lastIndexOf('/') === directory.length).length,
      async *readNotes() {
        yield* readExportedNotes(pagePaths, takeFile, job);
        yield* readTextNotes(
          tabFiles.filter((file) => untakenFiles.has(file.path) && isUserFile(file)),
          job,
        );
      },
    };
  });
  return [...tabGroups, ...listDirectoryGroups([...filesByDirectory.values()].flat(), job)];
}

/** Groups the files of an export, or of any other ZIP, by the tab that they belong in. */
export async function listArchiveGroups(files: ArchivedFile[], job: Job): Promise<SourceGroup[]> {
  // An export that was unpacked and zipped again is one directory deeper.
  const manifestFile =
    files.find(({ path }) => path === MANIFEST_PATH) ??
    files.find((file) => file.path === `${getTopDirectory(file)}/${MANIFEST_PATH}`);
  const manifest = manifestFile && (await readManifest(manifestFile));
  await job.passCheckpoint();
  if (!manifest) return listDirectoryGroups(files, job);

  const prefix = manifestFile.path.slice(0, -MANIFEST_PATH.length);
  const exportFiles = files
    .filter((file) => file !== manifestFile)
    .map((file) =>
      prefix && file.path.startsWith(prefix)
        ? { ...file, path: file.path.slice(prefix.length) }
        : file,
    );
  return listExportGroups(manifest, exportFiles, job);
}
