import { getProjectedPoints } from '@/lib/domain/scoring/gameweekScore';
import type { GameweekScore, PlayStatus } from '@/types/score';

export interface ComparedPick {
  playerId: number;
  multiplier: number;
  /** Projected points times `multiplier`. */
  points: number;
  status: PlayStatus;
  hasPlayed: boolean;
}

/** Each list holds the players whose points count, highest points first. */
interface TeamComparison {
  shared: ComparedPick[];
  firstOnly: ComparedPick[];
  secondOnly: ComparedPick[];
}

function listCountingPicks({ picks }: GameweekScore): ComparedPick[] {
  return picks
    .filter(({ multiplier }) => multiplier > 0)
    .map(({ score, multiplier }) => ({
      playerId: score.playerId,
      multiplier,
      points: multiplier * getProjectedPoints(score),
      status: score.status,
      hasPlayed: score.hasPlayed,
    }))
    .sort(
      (first, second) =>
        second.points - first.points || Number(second.hasPlayed) - Number(first.hasPlayed),
    );
}

function includesPick(picks: readonly ComparedPick[], pick: ComparedPick): boolean {
  return picks.some(
    ({ playerId, multiplier }) => playerId === pick.playerId && multiplier === pick.multiplier,
  );
}

/** A player that both teams own with different multipliers is a difference. */
export function compareTeams(first: GameweekScore, second: GameweekScore): TeamComparison {
  const firstPicks = listCountingPicks(first);
  const secondPicks = listCountingPicks(second);
  return {
    shared: firstPicks.filter((pick) => includesPick(secondPicks, pick)),
    firstOnly: firstPicks.filter((pick) => !includesPick(secondPicks, pick)),
    secondOnly: secondPicks.filter((pick) => !includesPick(firstPicks, pick)),
  };
}

/** The players that `toPlayCount` counts. */
export function listPicksToPlay(score: GameweekScore): ComparedPick[] {
  return listCountingPicks(score).filter(({ status }) => status === 'notStarted');
}
