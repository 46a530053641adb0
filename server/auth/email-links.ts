import type { FastifyRequest } from 'fastify';

import type { EmailLinkRequest, EmailLinkResponse } from '../../contract/api';
import {
  EMAIL_LINK_LIFETIME_MS,
  MAX_CODE_ATTEMPTS,
  normalizeCode,
} from '../../contract/api-constants';
import type { Timestamp } from '../../contract/records';
import { ApiError } from '../api-error';
import type { ServerContext } from '../context';
import { hashText } from '../hashing';
import type { Email } from '../mail/mailer';
import type { LinkCredentials } from '../mail/messages';
import type { Stores } from '../repository';
import type { EmailLinkRow, LinkPurpose } from './email-link-store';
import { generateCode, generateToken } from './tokens';

function hashCode(challenge: string, code: string): string {
  return hashText(`${challenge}:${normalizeCode(code)}`);
}

export function createEmailLink(
  purpose: LinkPurpose,
  { email, challenge }: EmailLinkRequest,
  now: Timestamp,
): { link: EmailLinkRow; token: string; code: string } {
  const token = generateToken();
  const code = generateCode();
  const link: EmailLinkRow = {
    tokenHash: hashText(token),
    codeHash: hashCode(challenge, code),
    purpose,
    email,
    challenge,
    failedAttemptCount: 0,
    expiresAt: now + EMAIL_LINK_LIFETIME_MS,
  };
  return { link, token, code };
}

export async function sendEmailLink(
  { repository, rateLimiter, mailer, clock, configuration }: ServerContext,
  { body, ip, log }: Pick<FastifyRequest, 'ip' | 'log'> & { body: EmailLinkRequest },
  options: { purpose: LinkPurpose; path: string; createEmail(credentials: LinkCredentials): Email },
): Promise<EmailLinkResponse> {
  await rateLimiter.consume('emailsPerIp', ip);
  await rateLimiter.consume('emailsPerAddress', body.email);
  const { link, token, code } = createEmailLink(options.purpose, body, clock.now());
  await repository.emailLinks.insert(link);
  const url = `${configuration.publicUrl}${options.path}#token=${token}`;
  try {
    const outcome = await mailer.send(body.email, options.createEmail({ url, code }));
    if (outcome === 'rejected') log.warn('The mail server rejected a recipient');
  } catch (error) {
    // Retries during an outage must not lock the address out once the mail server is back.
    await rateLimiter.refund('emailsPerAddress', body.email);
    await repository.emailLinks.delete([link.tokenHash]);
    throw error;
  }
  return { expiresAt: link.expiresAt };
}

export async function findValidLink(
  { repository, clock }: ServerContext,
  purpose: LinkPurpose,
  token: string,
): Promise<EmailLinkRow | undefined> {
  const link = await repository.emailLinks.findByTokenHash(hashText(token));
  return link?.purpose === purpose && link.expiresAt > clock.now() ? link : undefined;
}

export async function verifyLinkToken(
  context: ServerContext,
  purpose: LinkPurpose,
  token: string,
): Promise<EmailLinkRow> {
  const link = await findValidLink(context, purpose, token);
  if (!link) throw new ApiError('invalid_link', 'token is unknown, used or expired');
  return link;
}

/** A wrong code counts against every open link of the verifier; a correct one counts nothing. */
export async function verifyLinkCode(
  { repository, clock }: ServerContext,
  purpose: LinkPurpose,
  { verifier, code }: { verifier: string; code: string },
): Promise<EmailLinkRow> {
  const challenge = hashText(verifier);
  const { link, hasAttemptsLeft } = await repository.runTransaction(async ({ emailLinks }) => {
    const openLinks = (await emailLinks.lockByChallenge(purpose, challenge)).filter(
      (row) => row.expiresAt > clock.now() && row.failedAttemptCount < MAX_CODE_ATTEMPTS,
    );
    const match = openLinks.find((row) => row.codeHash === hashCode(challenge, code));
    if (!match) await emailLinks.countFailedAttempt(openLinks.map((row) => row.tokenHash));
    return {
      link: match,
      hasAttemptsLeft: openLinks.some((row) => row.failedAttemptCount + 1 < MAX_CODE_ATTEMPTS),
    };
  });
  if (link) return link;
  throw hasAttemptsLeft
    ? new ApiError('invalid_code', 'code does not match')
    : new ApiError('code_expired', 'Every code of verifier is used, expired or out of attempts');
}

/** Deletes `link` and its resent copies. Of concurrent transactions, exactly one succeeds. */
export async function consumeEmailLink({ emailLinks }: Stores, link: EmailLinkRow): Promise<void> {
  const rows = await emailLinks.lockByChallenge(link.purpose, link.challenge);
  const tokenHashes = rows.map((row) => row.tokenHash);
  if (!tokenHashes.includes(link.tokenHash)) {
    throw new ApiError('invalid_link', 'The link was redeemed by a concurrent request');
  }
  await emailLinks.delete(tokenHashes);
}
