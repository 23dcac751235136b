import type { StatusTone } from '@/constants/colorThemes';
import type { ActionResult } from '@/lib/manager/actionResult';
import type { Submission } from '@/types/submission';

interface ResultDescription {
  title: string;
  message: string;
  /** One line that says whether the game has changed. */
  status: { icon: string; tone: StatusTone; message: string };
}

const NOT_SENT = { icon: 'circle-info', tone: 'neutral', message: 'Nothing was sent' } as const;
const UNCHANGED = {
  icon: 'circle-xmark',
  tone: 'error',
  message: 'Your team in the game is unchanged',
} as const;
const UNCERTAIN = {
  icon: 'circle-question',
  tone: 'error',
  message: 'The game may have your changes',
} as const;

export function describeResult(
  result: Exclude<ActionResult, { kind: 'review' | 'applied' }>,
  kind: Submission['kind'],
  teamNames: { active: string; signedIn: string | undefined },
): ResultDescription {
  const isLineup = kind === 'lineup';
  switch (result.kind) {
    case 'signedOut':
      return {
        title: isLineup ? 'Sign in to save' : 'Sign in to submit',
        message: `Only the manager of ${teamNames.active} can change it in the official game. Your ${isLineup ? 'changes stay' : 'plan stays'} here while you sign in.`,
        status: NOT_SENT,
      };
    case 'otherTeam':
      return {
        title: 'Not your team',
        message: `You’re signed in as the manager of ${teamNames.signedIn ?? 'another team'}, so you can’t change ${teamNames.active}.`,
        status: NOT_SENT,
      };
    case 'deadlinePassed':
      return {
        title: 'Deadline passed',
        message:
          'This gameweek is locked. Changes reopen for the next one once the game has updated.',
        status: NOT_SENT,
      };
    case 'offline':
      return {
        title: 'Offline',
        message: 'Try again when you’re connected. Armband never sends a change later by itself.',
        status: NOT_SENT,
      };
    case 'updating':
      return {
        title: 'The game is updating',
        message: 'Try again in a few minutes.',
        status: NOT_SENT,
      };
    case 'failed':
      return {
        title: 'Couldn’t load your team',
        message: 'The official game refused the request. Try again in a few minutes.',
        status: NOT_SENT,
      };
    case 'storageFailed':
      return {
        title: 'Storage is full',
        message:
          'Armband records each change before it sends it. Free some space on this phone and try again.',
        status: NOT_SENT,
      };
    case 'teamChanged':
      return {
        title: 'Your team has changed',
        message: 'Your squad or chip was changed somewhere else. Check the lineup and save again.',
        status: NOT_SENT,
      };
    case 'outdated':
      return {
        title: 'Something has changed',
        message: 'A price or your team changed after you opened the confirmation.',
        status: UNCHANGED,
      };
    case 'rejected':
      return {
        title: 'The game refused this',
        message: result.message ?? 'It gave no reason. Check your team in the official game.',
        status: UNCHANGED,
      };
    case 'notApplied':
      return {
        title: isLineup ? 'Team not saved' : 'Transfers not made',
        message: 'The request didn’t get through. You can send it again.',
        status: UNCHANGED,
      };
    case 'unknown':
      return {
        title: 'Outcome unknown',
        message:
          'The request was sent, but Armband couldn’t confirm it. It won’t be sent again until a check shows what happened.',
        status: UNCERTAIN,
      };
    case 'unconfirmed':
      return {
        title: 'Deadline passed',
        message:
          'The deadline came before Armband could confirm your request. Live shows the team that counts once the game has updated.',
        status: UNCERTAIN,
      };
  }
}
