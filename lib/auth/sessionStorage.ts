import pLimit from 'p-limit';
import { z } from 'zod';

import type { Tokens } from '@/lib/api/tokenApi';
import { parseJson } from '@/lib/storage/parseJson';
import type { SecureStorage } from '@/services/accountServices';

// One key per token, because together they can exceed the platform's limit for a value.
const SESSION_KEY = 'armband.session';
const ACCESS_TOKEN_KEY = 'armband.accessToken';
const REFRESH_TOKEN_KEY = 'armband.refreshToken';

const sessionSchema = z.object({ season: z.number(), entryId: z.number() });
/** The entry that the signed-in account manages. */
export type Session = z.infer<typeof sessionSchema>;

const recordSchema = z.object({ session: sessionSchema, expiresAtMs: z.number() });

interface StoredSession {
  session: Session;
  /** Null once the session has expired. */
  tokens: Tokens | null;
}

/** Operations run in call order, so a slow write cannot restore the tokens after a sign-out. */
export interface SessionStorage {
  read: () => Promise<StoredSession | null>;
  write: (session: Session, tokens: Tokens) => Promise<void>;
  removeTokens: () => Promise<void>;
  removeAll: () => Promise<void>;
}

export function createSessionStorage(storage: SecureStorage): SessionStorage {
  const runInOrder = pLimit(1);

  async function readSession(): Promise<StoredSession | null> {
    const [recordText, accessToken, refreshToken] = await Promise.all(
      [SESSION_KEY, ACCESS_TOKEN_KEY, REFRESH_TOKEN_KEY].map((key) => storage.getItem(key)),
    );
    const record = parseJson(recordText ?? '', recordSchema);
    if (!record) return null;
    const { session, expiresAtMs } = record;
    return {
      session,
      tokens: accessToken && refreshToken ? { accessToken, refreshToken, expiresAtMs } : null,
    };
  }

  async function writeSession(session: Session, tokens: Tokens): Promise<void> {
    // First, because reuse of the replaced refresh token would revoke the session.
    await storage.setItem(REFRESH_TOKEN_KEY, tokens.refreshToken);
    await storage.setItem(ACCESS_TOKEN_KEY, tokens.accessToken);
    await storage.setItem(
      SESSION_KEY,
      JSON.stringify({ session, expiresAtMs: tokens.expiresAtMs }),
    );
  }

  async function removeKeys(keys: string[]): Promise<void> {
    await Promise.all(keys.map((key) => storage.removeItem(key)));
  }

  return {
    read: () => runInOrder(readSession),
    write: (session, tokens) => runInOrder(writeSession, session, tokens),
    removeTokens: () => runInOrder(removeKeys, [REFRESH_TOKEN_KEY, ACCESS_TOKEN_KEY]),
    removeAll: () => runInOrder(removeKeys, [REFRESH_TOKEN_KEY, ACCESS_TOKEN_KEY, SESSION_KEY]),
  };
}
