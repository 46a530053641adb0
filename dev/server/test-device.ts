import { createHash, randomBytes, randomUUID } from 'node:crypto';

import type { SessionResponse } from '../../contract/api';
import {
  FILE_HASH_HEADER,
  type PulledRecord,
  type PullResponse,
  type PushResponse,
} from '../../contract/sync-protocol';
import { hashText } from '../../server/hashing';
import type { Inbox, ReceivedEmail } from './inbox';

export interface TestResponse<Body = unknown> {
  status: number;
  headers: Headers;
  /** Parsed JSON, or a Buffer for any other content type. */
  body: Body;
}

export function getSuccessBody<Body>({ status, body }: TestResponse<Body>): Body {
  if (status >= 400) throw new Error(`Unexpected status ${status}: ${JSON.stringify(body)}`);
  return body;
}

/** One installation of the app, reduced to its HTTP requests. */
export class TestDevice {
  readonly customerSecret = randomBytes(32).toString('hex');
  readonly customerId = hashText(this.customerSecret);
  readonly verifier = randomBytes(32).toString('hex');
  readonly deviceId = randomUUID();
  serverUrl: string;
  session: SessionResponse | undefined;
  batchSequence = 0;
  private readonly inbox: Inbox;

  constructor(serverUrl: string, inbox: Inbox) {
    this.serverUrl = serverUrl;
    this.inbox = inbox;
  }

  /** Sends a Buffer `body` as it is and any other as JSON, with the session's bearer if there is one. */
  async sendRequest<Body>(
    method: string,
    path: string,
    body?: unknown,
    headers: Record<string, string> = {},
  ): Promise<TestResponse<Body>> {
    const response = await fetch(this.serverUrl + path, {
      method,
      headers: {
        ...(this.session && { authorization: `Bearer ${this.session.accessToken}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: Buffer.isBuffer(body) ? (body as Buffer<ArrayBuffer>) : JSON.stringify(body),
    });
    const isJson = response.headers.get('content-type')?.includes('application/json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(await response.text()) : Buffer.from(await response.arrayBuffer()),
    };
  }

  async startTrial(): Promise<void> {
    const { customerSecret } = this;
    getSuccessBody(await this.sendRequest('POST', '/billing/trial', { customerSecret }));
  }

  async requestEmail(email: string, path = '/auth/magic-link'): Promise<ReceivedEmail> {
    const challenge = hashText(this.verifier);
    getSuccessBody(await this.sendRequest('POST', path, { email, challenge }));
    return this.inbox.readLatestEmail(email);
  }

  /** Posts `fields` to a route that returns a session, and keeps the session on success. */
  async requestSession(path: string, fields: object): Promise<TestResponse<SessionResponse>> {
    const response = await this.sendRequest<SessionResponse>('POST', path, {
      customerSecret: this.customerSecret,
      verifier: this.verifier,
      refreshTransport: 'body',
      ...fields,
    });
    if (response.status === 200) this.session = response.body;
    return response;
  }

  async signIn(email: string, options: object = {}): Promise<TestResponse<SessionResponse>> {
    const { token } = await this.requestEmail(email);
    return this.requestSession('/auth/magic-link/verify', { token, ...options });
  }

  refreshSession(): Promise<TestResponse<SessionResponse>> {
    return this.requestSession('/auth/refresh', { refreshToken: this.session?.refreshToken });
  }

  pushOps(
    ops: unknown[],
    batchSequence = ++this.batchSequence,
  ): Promise<TestResponse<PushResponse>> {
    const request = { deviceId: this.deviceId, batchSequence, databaseGeneration: null, ops };
    return this.sendRequest('POST', '/sync/push', request);
  }

  /** Follows the pages to the end. */
  async pullRecords(since = 0): Promise<PulledRecord[]> {
    const page = getSuccessBody(
      await this.sendRequest<PullResponse>('GET', `/sync/pull?since=${since}`),
    );
    return page.hasMore
      ? page.records.concat(await this.pullRecords(page.nextCursor))
      : page.records;
  }

  uploadFile(attachmentId: string, content: Buffer, sha256?: string): Promise<TestResponse> {
    return this.sendRequest('PUT', `/files/${attachmentId}`, content, {
      'content-type': 'application/octet-stream',
      [FILE_HASH_HEADER]: sha256 ?? createHash('sha256').update(content).digest('hex'),
    });
  }
}
