import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

const SLICE_LENGTH = 4_096;
const ESCAPED_CODE_UNIT = /[\\\uD800-\uDFFF]/g;

/**
 * UTF-8 maps every lone surrogate to U+FFFD, so surrogates are escaped first. The encoding is
 * injective and works per code unit, so `text` may be split at any index.
 */
function encodeText(text: string): Uint8Array {
  return utf8ToBytes(text.replace(ESCAPED_CODE_UNIT, (unit) => `\\${unit.charCodeAt(0)};`));
}

export function hashBody(body: string): string {
  return bytesToHex(sha256(encodeText(body)));
}

/** Equals `hashBody`, but awaits `yieldToInput` between slices so that no keystroke waits. */
export async function hashBodyInSlices(
  body: string,
  yieldToInput: () => Promise<void>,
): Promise<string> {
  const hash = sha256.create();
  for (let offset = 0; offset < body.length; offset += SLICE_LENGTH) {
    if (offset > 0) await yieldToInput();
    hash.update(encodeText(body.slice(offset, offset + SLICE_LENGTH)));
  }
  return bytesToHex(hash.digest());
}
