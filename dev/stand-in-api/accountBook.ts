import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { User } from '@tokkun/contract';

import type { CodePurpose } from '../../apps/backend/src/mail/codeMail';
import { sha256 } from '../../apps/backend/src/secrets';
import { sampleAccounts, type SampleScenario } from '../sampleAccounts';

export interface StandInAccount {
  user: User;
  passwordHash: string;
  /** One per sign-in. Each serves as both the access and the refresh token, and never expires. */
  tokens: string[];
  codes: Partial<Record<CodePurpose, string>>;
  scenario?: SampleScenario;
}

export interface AccountBook {
  byEmail: Map<string, StandInAccount>;
  byToken(token: string): StandInAccount | undefined;
  save(): void;
}

export function newAccount(
  id: string,
  email: string,
  password: string,
  scenario?: SampleScenario,
): StandInAccount {
  const createdAt = new Date().toISOString();
  const user = { id, email, emailConfirmed: scenario !== undefined, createdAt };
  return { user, passwordHash: sha256(password), tokens: [], codes: {}, scenario };
}

export function openAccountBook(file: string): AccountBook {
  mkdirSync(path.dirname(file), { recursive: true });
  const saved: StandInAccount[] = existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')) : [];
  const samples = sampleAccounts.map(({ id, email, password, scenario }) =>
    newAccount(id, email, password, scenario),
  );
  const byEmail = new Map([...samples, ...saved].map((account) => [account.user.email, account]));
  return {
    byEmail,
    byToken: (token) => [...byEmail.values()].find(({ tokens }) => tokens.includes(token)),
    save: () => writeFileSync(file, JSON.stringify([...byEmail.values()])),
  };
}
