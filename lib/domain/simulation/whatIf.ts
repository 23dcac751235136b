import { isFixtureLive } from '@/lib/domain/game/fixtureState';
import {
  ASSIST_POINTS,
  GOAL_POINTS,
  SHORT_APPEARANCE_POINTS,
} from '@/lib/domain/scoring/pointsTable';
import type { DetailedFixture } from '@/types/fixture';
import type { GameIndex } from '@/types/game';
import type { PointsLine } from '@/types/live';
import type { PlayerScore, ScoreIndex } from '@/types/score';
import type { WhatIfEvent } from '@/types/simulation';

import { findLine, getMatchMinute, isOnPitch } from './matchProgress';

/** The fixture in play, otherwise the next one, otherwise the last one. */
function selectFixture(
  { playerId, kind }: WhatIfEvent,
  index: ScoreIndex,
): DetailedFixture | undefined {
  const score = index.scoresByPlayerId.get(playerId);
  const fixtures = (score?.fixtureIds ?? [])
    .flatMap((id) => index.fixturesById.get(id) ?? [])
    .filter(({ id }) => kind !== 'cleanSheetLost' || (score && findLine(score, id, 'cleanSheet')));
  return fixtures.find(isFixtureLive) ?? fixtures.find((row) => !row.hasEnded) ?? fixtures.at(-1);
}

/** False for a player without a fixture, and for a clean sheet that the player does not hold. */
export function canApplyWhatIf(index: ScoreIndex, event: WhatIfEvent): boolean {
  return selectFixture(event, index) !== undefined;
}

function addLine(score: PlayerScore, line: PointsLine): PlayerScore {
  const previous = findLine(score, line.fixtureId, line.kind);
  const merged = {
    ...line,
    value: line.value + (previous?.value ?? 0),
    points: line.points + (previous?.points ?? 0),
  };
  return {
    ...score,
    points: score.points + line.points,
    lines: [...score.lines.filter((row) => row !== previous), merged],
  };
}

/** A goal or an assist implies at least one minute, which also cancels a substitution. */
function addAppearance(score: PlayerScore, fixture: DetailedFixture): PlayerScore {
  if (findLine(score, fixture.id, 'minutes')) return score;
  const points = SHORT_APPEARANCE_POINTS;
  const endedStatus = score.status === 'didNotPlay' ? 'finished' : score.status;
  return {
    ...addLine(score, { fixtureId: fixture.id, kind: 'minutes', value: 1, points }),
    minutes: score.minutes + 1,
    hasPlayed: true,
    status: isFixtureLive(fixture) ? 'playing' : endedStatus,
  };
}

function addReturn(score: PlayerScore, fixture: DetailedFixture, isGoal: boolean): PlayerScore {
  return addLine(addAppearance(score, fixture), {
    fixtureId: fixture.id,
    kind: isGoal ? 'goals' : 'assists',
    value: 1,
    points: isGoal ? GOAL_POINTS[score.position] : ASSIST_POINTS,
  });
}

function removeCleanSheet(score: PlayerScore, fixtureId: number): PlayerScore {
  const line = findLine(score, fixtureId, 'cleanSheet');
  if (!line) return score;
  const lines = score.lines.filter((row) => row !== line);
  return { ...score, points: score.points - line.points, lines };
}

function applyEvent(index: ScoreIndex, event: WhatIfEvent, game: GameIndex): ScoreIndex {
  const score = index.scoresByPlayerId.get(event.playerId);
  const fixture = selectFixture(event, index);
  if (!score || !fixture) return index;

  const isCleanSheetLost = event.kind === 'cleanSheetLost';
  const isHomePlayer = game.playersById.get(event.playerId)?.clubId === fixture.homeClubId;
  const isHomeConceding = isHomePlayer === isCleanSheetLost;
  const concedingClubId = isHomeConceding ? fixture.homeClubId : fixture.awayClubId;
  const matchMinute = getMatchMinute(index, fixture);

  const scoresByPlayerId = new Map(index.scoresByPlayerId);
  for (const { id, clubId } of game.players) {
    const other = clubId === concedingClubId ? scoresByPlayerId.get(id) : undefined;
    // A player who has been substituted keeps the clean sheet.
    if (other && isOnPitch(other, fixture.id, matchMinute)) {
      scoresByPlayerId.set(id, removeCleanSheet(other, fixture.id));
    }
  }
  scoresByPlayerId.set(
    event.playerId,
    isCleanSheetLost
      ? removeCleanSheet(score, fixture.id)
      : addReturn(score, fixture, event.kind === 'goal'),
  );

  // The simulation reads the score to decide who can still earn a clean sheet.
  const scoreKey = isHomeConceding ? 'awayScore' : 'homeScore';
  const fixturesById = new Map(index.fixturesById).set(fixture.id, {
    ...fixture,
    [scoreKey]: Math.max(1, fixture[scoreKey] ?? 0),
  });
  return { ...index, scoresByPlayerId, fixturesById };
}

/**
 * Returns `index` as it would be after `events`. A lost clean sheet is also lost by the player's
 * team-mates, and a goal or an assist ends the opponents'. Bonus and deductions stay as they are.
 */
export function applyWhatIf(
  index: ScoreIndex,
  events: readonly WhatIfEvent[],
  game: GameIndex,
): ScoreIndex {
  return events.reduce((result, event) => applyEvent(result, event, game), index);
}
