import { MINUTE_MS } from '@/constants/time';
import { getProjectedPoints } from '@/lib/domain/scoring/gameweekScore';
import type { Feed, FeedChange, FeedEvent } from '@/types/feed';
import type { GameweekScore, ScoredPick, ScoreIndex } from '@/types/score';

import { compareLines, getLineKey, listFeedLines } from './feedLines';

/** After a longer gap between two observations, the time of a change is unknown. */
const MAX_TIMED_GAP_MS = 5 * MINUTE_MS;

/** The likely order within a match, for changes that are observed together. */
const KIND_ORDER: readonly FeedChange['kind'][] = [
  'minutes',
  'saves',
  'yellowCards',
  'goalsConceded',
  'penaltiesSaved',
  'penaltiesMissed',
  'ownGoals',
  'assists',
  'goals',
  'redCards',
  'defensiveContribution',
  'cleanSheet',
  'bonus',
  'other',
];

export interface FeedObservation {
  score: GameweekScore;
  index: ScoreIndex;
  /** When the service produced the live response. */
  observedAtMs: number;
}

/** The multiplier before substitutions and the captain fallback, also in rewritten picks. */
function getInitialMultiplier({ pick }: ScoredPick, score: GameweekScore): number {
  if (score.substitutions.some(({ inId }) => inId === pick.playerId)) return 0;
  return pick.isVice ? Math.min(pick.multiplier, 1) : pick.multiplier;
}

function compareMultiplier(
  { pick, score: playerScore, multiplier }: ScoredPick,
  previousMultiplier: number,
  score: GameweekScore,
): FeedChange[] {
  const substitution = score.substitutions.find(({ inId }) => inId === pick.playerId);
  const change: FeedChange = {
    playerId: pick.playerId,
    fixtureId: null,
    kind: 'lineupCorrection',
    value: multiplier,
    previousValue: previousMultiplier,
    multiplier,
    points: (multiplier - previousMultiplier) * getProjectedPoints(playerScore),
    replacedPlayerId: null,
  };
  if (substitution && previousMultiplier === 0) {
    return [{ ...change, kind: 'substitution', replacedPlayerId: substitution.outId }];
  }
  if (pick.isVice && multiplier > 1 && previousMultiplier <= 1)
    return [{ ...change, kind: 'captaincy' }];
  return change.points === 0 ? [] : [change];
}

function sortChronologically(changes: FeedChange[], index: ScoreIndex): FeedChange[] {
  const getKickoffMs = ({ fixtureId }: FeedChange): number =>
    index.fixturesById.get(fixtureId ?? 0)?.kickoffMs ?? Number.MAX_SAFE_INTEGER;
  return changes.sort(
    (first, second) =>
      getKickoffMs(first) - getKickoffMs(second) ||
      KIND_ORDER.indexOf(first.kind) - KIND_ORDER.indexOf(second.kind),
  );
}

function appendEvents(
  previousEvents: readonly FeedEvent[],
  changes: readonly FeedChange[],
  timeMs: number | null,
): FeedEvent[] {
  const events = [...previousEvents];
  for (const change of changes) {
    const key = getLineKey(change);
    const revision = events.filter((event) => getLineKey(event) === key).length + 1;
    events.push({ ...change, id: `${key}:${revision}`, timeMs });
  }
  return events;
}

/**
 * Appends one event for each difference between `previous` and the observation. Without `previous`,
 * the events explain the whole score.
 */
export function updateFeed(
  previous: Feed | undefined,
  { score, index, observedAtMs }: FeedObservation,
): Feed {
  const lines: Feed['lines'] = [];
  const lineChanges: FeedChange[] = [];
  const lineupChanges: FeedChange[] = [];
  for (const row of score.picks) {
    const isOfPlayer = ({ playerId }: { playerId: number }): boolean =>
      playerId === row.pick.playerId;
    const previousMultiplier =
      previous?.multipliers.find(isOfPlayer)?.multiplier ?? getInitialMultiplier(row, score);
    const playerLines = listFeedLines(row.score, index);
    lines.push(...playerLines);
    // Lines change at the previous multiplier; the lineup change then applies to the new points.
    lineChanges.push(
      ...compareLines(previous?.lines.filter(isOfPlayer) ?? [], playerLines, previousMultiplier),
    );
    lineupChanges.push(...compareMultiplier(row, previousMultiplier, score));
  }

  const isTimeKnown = previous && observedAtMs - previous.observedAtMs <= MAX_TIMED_GAP_MS;
  return {
    observedAtMs,
    lines,
    multipliers: score.picks.map(({ pick, multiplier }) => ({
      playerId: pick.playerId,
      multiplier,
    })),
    events: appendEvents(
      previous?.events ?? [],
      [...sortChronologically(lineChanges, index), ...lineupChanges],
      isTimeKnown ? observedAtMs : null,
    ),
  };
}
