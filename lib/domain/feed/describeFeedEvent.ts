import { getPlayerName } from '@/lib/domain/game/gameIndex';
import { LONG_APPEARANCE_MINUTES } from '@/lib/domain/scoring/pointsTable';
import { formatCount } from '@/lib/format/numbers';
import type { FeedChange } from '@/types/feed';
import type { GameIndex } from '@/types/game';

/** The kinds whose value decreases only when the service corrects it, and what is corrected. */
const CORRECTION_TEXTS: Partial<Record<FeedChange['kind'], string>> = {
  minutes: 'minutes revised',
  goals: 'goal removed',
  assists: 'assist removed',
  goalsConceded: 'goals conceded revised',
  ownGoals: 'own goal removed',
  penaltiesSaved: 'penalty save removed',
  penaltiesMissed: 'penalty miss removed',
  yellowCards: 'yellow card removed',
  redCards: 'red card removed',
  saves: 'saves revised',
  defensiveContribution: 'defensive contribution removed',
};

function getCorrectionText({ kind, value, previousValue }: FeedChange): string | undefined {
  return value <= previousValue ? CORRECTION_TEXTS[kind] : undefined;
}

export function isCorrection(change: FeedChange): boolean {
  return (
    change.kind === 'other' ||
    change.kind === 'lineupCorrection' ||
    getCorrectionText(change) !== undefined
  );
}

function describeBonus({ value, previousValue }: FeedChange): string {
  if (value === 0) return 'drops out of the bonus';
  if (previousValue === 0) return `takes ${value} bonus`;
  return `${value > previousValue ? 'rises' : 'drops'} to ${value} bonus`;
}

function describeAction(change: FeedChange, game: GameIndex): string {
  const { value } = change;
  switch (change.kind) {
    case 'minutes':
      return value >= LONG_APPEARANCE_MINUTES
        ? `reaches ${LONG_APPEARANCE_MINUTES} minutes`
        : 'makes an appearance';
    case 'goals':
      return value > 1 ? 'scores again' : 'scores';
    case 'assists':
      return value > 1 ? 'assists again' : 'assists';
    case 'cleanSheet':
      return value > 0 ? 'has a clean sheet' : 'loses the clean sheet';
    case 'goalsConceded':
      return `concedes ${formatCount(value, 'goal')}`;
    case 'ownGoals':
      return 'scores an own goal';
    case 'penaltiesSaved':
      return 'saves a penalty';
    case 'penaltiesMissed':
      return 'misses a penalty';
    case 'yellowCards':
      return 'is booked';
    case 'redCards':
      return 'is sent off';
    case 'saves':
      return `makes ${formatCount(value, 'save')}`;
    case 'defensiveContribution':
      return 'earns defensive points';
    case 'bonus':
      return describeBonus(change);
    case 'other':
      return 'has his points adjusted';
    case 'substitution':
      return `replaces ${getPlayerName(game, change.replacedPlayerId)}`;
    case 'captaincy':
      return 'takes the armband';
    case 'lineupCorrection':
      if (value === 0) return 'returns to your bench';
      return value > change.previousValue ? 'counts after all' : 'gives the armband back';
  }
}

/** "Afolabi scores", or "Afolabi: goal removed". */
export function describeFeedEvent(change: FeedChange, game: GameIndex): string {
  const name = getPlayerName(game, change.playerId);
  const correctionText = getCorrectionText(change);
  return correctionText ? `${name}: ${correctionText}` : `${name} ${describeAction(change, game)}`;
}
