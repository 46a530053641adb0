import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { copyFile } from '../files/copyFile';
import type { FileHandle } from '../files/types';
import type { OutputFile, RandomAccessFile } from './types';

export async function openRandomAccessFile({ uri }: FileHandle): Promise<RandomAccessFile> {
  // An Android document provider can answer with a pipe, which cannot seek.
  const copy = uri.startsWith('content:') ? new File(Paths.cache, `import-${randomUUID()}`) : null;
  if (copy) await copyFile(new File(uri), copy);
  const handle = (copy ?? new File(uri)).open(FileMode.ReadOnly);
  return {
    sizeBytes: handle.size ?? 0,
    async readRange(offset, length) {
      handle.offset = offset;
      return handle.readBytes(length);
    },
    close() {
      handle.close();
      copy?.delete();
    },
  };
}

/** The receiving app can read a shared file after the sheet has closed, so it stays until the next. */
export function createOutputFile(fileName: string): OutputFile {
  const directory = new Directory(Paths.cache, 'export');
  if (directory.exists) directory.delete();
  directory.create();
  // File leaves brackets in a name unescaped, and Android's URI parser rejects them.
  const file = new File(`${directory.uri}/${encodeURIComponent(fileName)}`);
  file.create();
  const handle = file.open(FileMode.WriteOnly);
  return {
    appendBytes: (bytes) => handle.writeBytes(bytes),
    finish() {
      handle.close();
      return { uri: file.uri, release: () => undefined };
    },
    discard() {
      handle.close();
      file.delete();
    },
  };
}
