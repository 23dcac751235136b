import { parseApiPath } from '@/dev/sampleSeason/apiPath';
import { SAMPLE_ENTRY_IDS, SAMPLE_LOGINS } from '@/dev/sampleSeason/sampleIds';
import { getSnapshot } from '@/dev/sampleSeason/snapshot';

import type { Game } from '../game';
import {
  createJsonReply,
  METHOD_NOT_ALLOWED_REPLY,
  NOT_FOUND_REPLY,
  type ReceivedRequest,
  type Reply,
} from '../http';
import {
  createManagedTeam,
  formatMyTeam,
  type Element,
  type FindElement,
  type ManagedTeam,
} from './managedTeam';
import { saveLineup } from './saveLineup';
import { submitTransfers } from './submitTransfers';
import type { LoginName, TokenStore } from './tokenStore';

export interface AccountApi {
  handleRequest(request: ReceivedRequest): Reply;
  /** Changes the signed-in team as another device would, without checking the rules. */
  updateManagedTeam(changes: Partial<ManagedTeam>): void;
  resetManagedTeam(): void;
}

interface AccountApiOptions {
  game: Game;
  tokens: TokenStore;
  /** Includes overrides, so that a changed price or club reaches the rules. */
  getPublicJson(path: string): string;
  isRecording: boolean;
}

const ANONYMOUS_REPLY = createJsonReply(200, { player: null, watched: [] });
const NO_CREDENTIALS_REPLY = createJsonReply(403, {
  detail: 'Authentication credentials were not provided.',
});
const NO_PERMISSION_REPLY = createJsonReply(403, {
  detail: 'You do not have permission to perform this action.',
});
const EMPTY_REPLY: Reply = { status: 200, headers: {}, body: '' };

export function isAccountPath(pathname: string): boolean {
  return /^(me|transfers|my-team\/\d+)\/$/.test(pathname);
}

function createMeReply(login: LoginName, entryId: number | null): Reply {
  const player = {
    id: 800_000 + (entryId ?? 0),
    sso_id: `sso-${login}`,
    email: SAMPLE_LOGINS[login].email,
    first_name: 'Manager',
    last_name: String(entryId ?? 'Without Team'),
    date_of_birth: '1990-01-01',
    gender: 'U',
    region: 241,
    dirty: false,
    default_event: null,
    entry: entryId,
    entry_email: false,
    entry_language: null,
  };
  return createJsonReply(200, { player, watched: [] });
}

export function createAccountApi(options: AccountApiOptions): AccountApi {
  const { game, tokens, getPublicJson, isRecording } = options;
  let changedTeam: ManagedTeam | undefined;

  function getEntryId(): number {
    const { sampleTeam, sampleTeamNextSeason } = SAMPLE_ENTRY_IDS;
    return game.getMoment() === 'nextSeason' ? sampleTeamNextSeason : sampleTeam;
  }

  /** Changes last until a moment with another next deadline is set. */
  function getTeam(): ManagedTeam {
    const initialTeam = createManagedTeam(getSnapshot(game.getMoment()), getEntryId());
    const isSameDeadline =
      changedTeam?.entryId === initialTeam.entryId && changedTeam.gameweek === initialTeam.gameweek;
    return changedTeam && isSameDeadline ? changedTeam : initialTeam;
  }

  function loadElements(): FindElement {
    const { elements } = JSON.parse(getPublicJson('bootstrap-static/')) as { elements: Element[] };
    return (id) => elements.find((element) => element.id === id);
  }

  function handleTeamRequest({ method, body }: ReceivedRequest, isTransfers: boolean): Reply {
    if (isRecording) return NOT_FOUND_REPLY;
    const findElement = loadElements();
    if (method === 'GET' && !isTransfers) {
      return createJsonReply(200, formatMyTeam(getTeam(), findElement));
    }
    if (method !== 'POST') return METHOD_NOT_ALLOWED_REPLY;
    const result = isTransfers
      ? submitTransfers(getTeam(), body, findElement, game.getNowMs())
      : saveLineup(getTeam(), body, findElement);
    if ('errors' in result) return createJsonReply(400, result.errors);
    changedTeam = { ...result.team, updatedAtMs: game.getNowMs() };
    return isTransfers ? EMPTY_REPLY : createJsonReply(202, formatMyTeam(changedTeam, findElement));
  }

  return {
    handleRequest(request) {
      const { pathname } = parseApiPath(request.path);
      const accessToken = /^Bearer (.+)$/.exec(String(request.headers['x-api-authorization']))?.[1];
      if (!accessToken) return pathname === 'me/' ? ANONYMOUS_REPLY : NO_CREDENTIALS_REPLY;
      const authentication = tokens.authenticateToken(accessToken);
      if ('rejectionStatus' in authentication) {
        return createJsonReply(authentication.rejectionStatus, { detail: 'Invalid token.' });
      }
      const entryId = authentication.login === 'manager' ? getEntryId() : null;
      if (pathname === 'me/') return createMeReply(authentication.login, entryId);
      const isTransfers = pathname === 'transfers/';
      const isPermitted = entryId !== null && (isTransfers || pathname === `my-team/${entryId}/`);
      return isPermitted ? handleTeamRequest(request, isTransfers) : NO_PERMISSION_REPLY;
    },
    updateManagedTeam(changes) {
      changedTeam = { ...getTeam(), ...changes };
    },
    resetManagedTeam() {
      changedTeam = undefined;
    },
  };
}
