import { scanText } from '../scan/scanText';
import type { NoteEditor } from './NoteEditor';
import { captureInsertionPoint, insertText } from './textInsertion';

/** Opens Scan Text and inserts its result, even if the Editor was unmounted meanwhile. */
export async function insertScannedText(editor: NoteEditor): Promise<void> {
  const { runtime, noteId } = editor;
  const point = captureInsertionPoint(editor);
  const releaseContent = runtime.database.retainContents([noteId]);
  try {
    const text = await scanText(runtime, noteId);
    if (text) await insertText(editor, point, text);
  } finally {
    releaseContent();
  }
}
