import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, type APIRequestContext } from '@playwright/test';

import { API_URL } from './addresses';

export const PASSWORD = 'test-password';
const MAIL_DIRECTORY = join(__dirname, '../../../backend/var/e2e/mail');

export interface Row {
  model: string;
  id: string;
}

export type MemberRow = Row & { email: string };

export function addHoursToNow(hours: number) {
  return new Date(Date.now() + hours * 3_600_000).toISOString();
}

export function generateEmail() {
  return `player-${randomUUID().slice(0, 8)}@example.com`;
}

function findEmailedCode(email: string) {
  const fileNames = existsSync(MAIL_DIRECTORY) ? readdirSync(MAIL_DIRECTORY) : [];
  return fileNames
    .flatMap((fileName) => readFileSync(join(MAIL_DIRECTORY, fileName), 'utf8').split('-'.repeat(79)))
    .filter((message) => message.includes(`To: ${email}`))
    .map((message) => /\b\d{6}$/m.exec(message)?.[0])
    .find(Boolean);
}

/** Arranges data on the real server, with the factories of its own tests. */
export class Server {
  constructor(private readonly request: APIRequestContext) {}

  async sendRequest(method: string, path: string, data?: object, accessToken?: string) {
    const headers = accessToken ? { Authorization: `Bearer ${accessToken}` } : undefined;
    const response = await this.request.fetch(API_URL + path, {
      method,
      data,
      headers,
      failOnStatusCode: true,
      timeout: 60_000,
    });
    return response.status() === 204 ? undefined : response.json();
  }

  deleteAllRows() {
    return this.sendRequest('DELETE', '/dev/e2e/rows');
  }

  seedDemo() {
    return this.sendRequest('POST', '/dev/e2e/seed');
  }

  injectFault(fault: object) {
    return this.sendRequest('POST', '/dev/faults', fault);
  }

  clearFaults() {
    return this.sendRequest('DELETE', '/dev/faults');
  }

  createRow(factoryName: string, attributes: object = {}): Promise<Row> {
    return this.sendRequest('POST', `/dev/e2e/rows/${factoryName}`, attributes);
  }

  async createMember(attributes: object = {}): Promise<MemberRow> {
    const email = generateEmail();
    return { ...(await this.createRow('member', { email, ...attributes })), email };
  }

  requestCredentials({ email, password = PASSWORD }: { email: string; password?: string }) {
    return this.sendRequest('POST', '/api/v1/auth/login', { email, password });
  }

  /** Calls the API as `member` does from another phone. */
  async callApi(member: MemberRow, method: string, path: string, data?: object) {
    const { accessToken } = await this.requestCredentials(member);
    return this.sendRequest(method, `/api/v1${path}`, data, accessToken);
  }

  async readEmailedCode(email: string) {
    await expect.poll(() => findEmailedCode(email)).toBeDefined();
    return String(findEmailedCode(email));
  }
}
