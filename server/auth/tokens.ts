import { createHmac, randomBytes, randomInt } from 'node:crypto';

import { CODE_ALPHABET, CODE_LENGTH } from '../../contract/api-constants';
import { hashText } from '../hashing';

export interface TokenPair {
  accessToken: string;
  /** `<prefix>.<secret>`; the prefix is constant for the lifetime of a session. */
  refreshToken: string;
}

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

export function generateCode(): string {
  return Array.from({ length: CODE_LENGTH }, () =>
    CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length)),
  ).join('');
}

export function generateTokenPair(): TokenPair {
  return { accessToken: generateToken(), refreshToken: `${generateToken()}.${generateToken()}` };
}

function getPrefix(refreshToken: string): string {
  return refreshToken.replace(/\..*/s, '');
}

export function getSessionId(refreshToken: string): string {
  return hashText(getPrefix(refreshToken));
}

/** Deterministic, so that a repeated refresh returns the same pair although only hashes are stored. */
export function deriveNextTokenPair(refreshToken: string, rotationKey: string): TokenPair {
  const deriveSecret = (label: string): string =>
    createHmac('sha256', rotationKey).update(`${label}:${refreshToken}`).digest('base64url');
  return {
    accessToken: deriveSecret('access'),
    refreshToken: `${getPrefix(refreshToken)}.${deriveSecret('refresh')}`,
  };
}
