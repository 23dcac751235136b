import { getProjectedPoints } from '@/lib/domain/scoring/gameweekScore';
import { sumPoints } from '@/lib/domain/sums';
import type { FeedChange, FeedLine } from '@/types/feed';
import type { PointsKind } from '@/types/live';
import type { PlayerScore, ScoreIndex } from '@/types/score';

/** Each unit of these kinds is an event of its own, for a bench player too. */
const INCIDENT_KINDS: readonly PointsKind[] = [
  'goals',
  'assists',
  'ownGoals',
  'penaltiesSaved',
  'penaltiesMissed',
  'yellowCards',
  'redCards',
];

export function getLineKey({ playerId, fixtureId, kind }: FeedLine | FeedChange): string {
  return `${playerId}:${fixtureId}:${kind}`;
}

/** The player's lines with projected bonus. They sum to `points + unpublishedBonus`. */
export function listFeedLines(score: PlayerScore, index: ScoreIndex): FeedLine[] {
  const { playerId } = score;
  const lines: FeedLine[] = score.lines
    .filter(({ kind }) => kind !== 'bonus' && kind !== 'other')
    .map((line) => ({ ...line, playerId }));
  for (const fixtureId of score.fixtureIds) {
    const bonus = index.bonusByFixtureId.get(fixtureId)?.get(playerId);
    if (bonus) lines.push({ playerId, fixtureId, kind: 'bonus', value: bonus, points: bonus });
  }
  const remainder = getProjectedPoints(score) - sumPoints(lines);
  if (remainder !== 0) {
    lines.push({ playerId, fixtureId: null, kind: 'other', value: remainder, points: remainder });
  }
  return lines;
}

/** Splits a change of the value by N into N changes by 1 with the same total points. */
function splitIntoUnits(change: FeedChange): FeedChange[] {
  const unitCount = Math.abs(change.value - change.previousValue);
  const step = Math.sign(change.value - change.previousValue);
  const getCumulativePoints = (count: number): number =>
    Math.trunc((change.points * count) / unitCount);
  return Array.from({ length: unitCount }, (_, index) => ({
    ...change,
    previousValue: change.previousValue + step * index,
    value: change.previousValue + step * (index + 1),
    points: getCumulativePoints(index + 1) - getCumulativePoints(index) || 0,
  }));
}

function compareLine(previous: FeedLine, next: FeedLine, multiplier: number): FeedChange[] {
  const change: FeedChange = {
    ...next,
    previousValue: previous.value,
    multiplier,
    points: (next.points - previous.points) * multiplier,
    replacedPlayerId: null,
  };
  if (INCIDENT_KINDS.includes(next.kind) && next.value !== previous.value)
    return splitIntoUnits(change);
  return change.points === 0 ? [] : [change];
}

/** The changes between two sets of one player's lines. An absent line has a value of 0. */
export function compareLines(
  previousLines: readonly FeedLine[],
  nextLines: readonly FeedLine[],
  multiplier: number,
): FeedChange[] {
  const previousByKey = new Map(previousLines.map((line) => [getLineKey(line), line]));
  const nextByKey = new Map(nextLines.map((line) => [getLineKey(line), line]));
  return [...new Map([...previousByKey, ...nextByKey])].flatMap(([key, line]) => {
    const absentLine = { ...line, value: 0, points: 0 };
    return compareLine(
      previousByKey.get(key) ?? absentLine,
      nextByKey.get(key) ?? absentLine,
      multiplier,
    );
  });
}
