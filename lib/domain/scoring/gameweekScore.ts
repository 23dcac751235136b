import type { EntryPicks } from '@/types/entry';
import type {
  GameweekScore,
  PlayerScore,
  ScoredPick,
  ScoreIndex,
  Substitution,
} from '@/types/score';

import { predictSubstitutions } from './substitutions';

/** The player's points, with the bonus that the service has still to publish. */
export function getProjectedPoints({ points, unpublishedBonus }: PlayerScore): number {
  return points + unpublishedBonus;
}

/** True once the service has applied substitutions or promoted the vice-captain. */
function isRewritten({ officialSubstitutions, picks }: EntryPicks): boolean {
  return (
    officialSubstitutions.length > 0 || picks.some((pick) => pick.isVice && pick.multiplier > 1)
  );
}

/** Unlike a substitution, the captaincy depends on minutes alone: a card does not keep it. */
function hasEndedWithoutMinutes({ minutes, status }: PlayerScore): boolean {
  return minutes === 0 && (status === 'didNotPlay' || status === 'finished');
}

function listSubstitutions(entryPicks: EntryPicks, picks: readonly ScoredPick[]): Substitution[] {
  // Under bench boost the service still lists substitutions, but all 15 players score.
  if (entryPicks.activeChip === 'bboost') return [];
  if (isRewritten(entryPicks)) {
    return entryPicks.officialSubstitutions.map((row) => ({ ...row, state: 'official' }));
  }
  return predictSubstitutions(picks.map(({ score }) => score));
}

function applySubstitutions(picks: ScoredPick[], substitutions: readonly Substitution[]): void {
  for (const { outId, inId } of substitutions) {
    for (const row of picks) {
      if (row.pick.playerId === outId) row.multiplier = 0;
      if (row.pick.playerId === inId) row.multiplier = 1;
    }
  }
}

function applyCaptainFallback(picks: ScoredPick[]): void {
  const captain = picks.find(({ pick }) => pick.isCaptain);
  if (!captain || !hasEndedWithoutMinutes(captain.score)) return;

  captain.multiplier = Math.min(captain.multiplier, 1);
  const vice = picks.find(({ pick }) => pick.isVice);
  if (vice && vice.multiplier > 0 && !hasEndedWithoutMinutes(vice.score)) {
    vice.multiplier = Math.max(vice.multiplier, captain.pick.multiplier);
  }
}

/**
 * The one scoring function: Live, leagues, the widget and notifications all call it.
 * Returns null when `index` lacks one of the picked players, so that no partial total is shown.
 */
export function calculateGameweekScore(
  entryPicks: EntryPicks,
  index: ScoreIndex,
): GameweekScore | null {
  const picks: ScoredPick[] = [];
  for (const pick of entryPicks.picks) {
    const score = index.scoresByPlayerId.get(pick.playerId);
    if (!score) return null;
    picks.push({ pick, score, multiplier: pick.multiplier });
  }

  const substitutions = listSubstitutions(entryPicks, picks);
  if (!isRewritten(entryPicks)) {
    applySubstitutions(picks, substitutions);
    applyCaptainFallback(picks);
  }

  const result: GameweekScore = {
    entryId: entryPicks.entryId,
    gameweek: entryPicks.gameweek,
    activeChip: entryPicks.activeChip,
    livePoints: 0,
    projectedPoints: 0,
    transferPointsCost: entryPicks.summary.transferPointsCost,
    picks,
    substitutions,
    effectiveCaptainId: null,
    playingCount: 0,
    toPlayCount: 0,
  };
  for (const { pick, score, multiplier } of picks) {
    result.livePoints += pick.multiplier * score.points;
    result.projectedPoints += multiplier * getProjectedPoints(score);
    if (multiplier > 1 && !hasEndedWithoutMinutes(score)) result.effectiveCaptainId = pick.playerId;
    if (multiplier > 0 && score.status === 'playing') result.playingCount += 1;
    if (multiplier > 0 && score.status === 'notStarted') result.toPlayCount += 1;
  }
  return result;
}

/**
 * Whether a picks response of a confirmed gameweek is the final one. A cache can keep serving the
 * deadline lineup after confirmation.
 */
export function arePicksFinal(entryPicks: EntryPicks, index: ScoreIndex): boolean {
  if (isRewritten(entryPicks)) return true;
  const score = calculateGameweekScore(entryPicks, index);
  return (
    score !== null &&
    score.substitutions.length === 0 &&
    score.projectedPoints === entryPicks.summary.points
  );
}

/** The points on a player's card. A player whose points do not count shows them unmultiplied. */
export function getDisplayedPoints({ score, multiplier }: ScoredPick): number {
  return score.points * Math.max(multiplier, 1);
}

/** After confirmation the picks can still be the deadline lineup, whose total is not final. */
export function isScoreFinal(
  { livePoints, projectedPoints }: GameweekScore,
  isConfirmed: boolean,
): boolean {
  return isConfirmed && livePoints === projectedPoints;
}
