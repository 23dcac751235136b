import type { PitchCardProps } from '@/components/pitch/PitchCard';
import { compareKickoffs, isFixtureLive } from '@/lib/domain/game/fixtureState';
import { getClub } from '@/lib/domain/game/gameIndex';
import { getDisplayedPoints } from '@/lib/domain/scoring/gameweekScore';
import { STARTER_COUNT } from '@/lib/domain/squad/formation';
import { formatOpponent } from '@/lib/format/labels';
import { formatCount, formatInteger } from '@/lib/format/numbers';
import { formatRelativeTime, formatTimeOrDay } from '@/lib/format/times';
import type { GameIndex } from '@/types/game';
import type { Player } from '@/types/player';
import type { GameweekScore, ScoredPick, ScoreIndex, Substitution } from '@/types/score';

interface PickContext {
  game: GameIndex;
  index: ScoreIndex;
  gameweekScore: GameweekScore;
  isConfirmed: boolean;
  nowMs: number;
}

/** The text of the value plate, and its spoken form. */
interface StatusText {
  detail: string;
  spoken: string;
}

const SUBSTITUTION_TEXTS: Record<Substitution['state'], Record<'in' | 'out', string>> = {
  pending: { in: 'comes on if he plays', out: 'to be replaced' },
  predicted: { in: 'predicted to come on', out: 'predicted to be replaced' },
  official: { in: 'came on', out: 'was replaced' },
};

function describeNextFixture(
  { score }: ScoredPick,
  player: Player,
  { game, index, nowMs }: PickContext,
): StatusText {
  const [fixture] = score.fixtureIds
    .flatMap((id) => index.fixturesById.get(id) ?? [])
    .filter(({ hasEnded }) => !hasEnded)
    .sort(compareKickoffs);
  if (!fixture || isFixtureLive(fixture))
    return { detail: 'Not on', spoken: 'not on the pitch yet' };

  const isHome = fixture.homeClubId === player.clubId;
  const opponent = getClub(game, isHome ? fixture.awayClubId : fixture.homeClubId);
  const opponentText = formatOpponent(opponent.shortName, isHome);
  const spoken = `${score.hasPlayed ? 'next match' : 'not started'}, ${isHome ? 'home to' : 'away to'} ${opponent.name}`;
  if (fixture.kickoffMs === null || score.hasPlayed) return { detail: opponentText, spoken };
  return {
    detail: `${opponentText} ${formatTimeOrDay(fixture.kickoffMs, nowMs)}`,
    spoken: `${spoken} ${formatRelativeTime(fixture.kickoffMs, nowMs)}`,
  };
}

function describeStatus(scoredPick: ScoredPick, player: Player, context: PickContext): StatusText {
  const { status, minutes, fixtureIds } = scoredPick.score;
  if (status === 'notStarted') return describeNextFixture(scoredPick, player, context);
  if (status !== 'didNotPlay')
    return { detail: `${minutes}′`, spoken: `${formatCount(minutes, 'minute')}, ${status}` };
  return fixtureIds.length === 0
    ? { detail: 'No match', spoken: 'no match' }
    : { detail: 'Did not play', spoken: 'did not play' };
}

function describeRole({ pick, multiplier }: ScoredPick, isTripleCaptain: boolean): string | null {
  if (pick.isCaptain) return isTripleCaptain ? 'triple captain' : 'captain';
  if (pick.isVice) return multiplier > 1 ? 'vice-captain, now captain' : 'vice-captain';
  return pick.slot > STARTER_COUNT ? 'on the bench' : null;
}

/** Only primitives, so that a memoized card re-renders only when its own figures change. */
export function describePick(
  scoredPick: ScoredPick,
  player: Player,
  context: PickContext,
): PitchCardProps {
  const { pick, score } = scoredPick;
  const { game, gameweekScore, isConfirmed } = context;
  const isTripleCaptain = gameweekScore.activeChip === '3xc';
  const points = getDisplayedPoints(scoredPick);
  const status = describeStatus(scoredPick, player, context);
  const substitution = gameweekScore.substitutions.find(
    ({ inId, outId }) => inId === player.id || outId === player.id,
  );
  const direction = substitution?.inId === player.id ? 'in' : 'out';
  // An absent captain shows 0, which explains the vice-captain's multiplied points.
  const isAbsentCaptain = pick.isCaptain && score.status === 'didNotPlay';
  const hasPoints = score.hasPlayed || isAbsentCaptain;
  const captainBadge = isTripleCaptain ? 'TC' : 'C';

  return {
    id: player.id,
    name: player.name,
    clubShortName: getClub(game, player.clubId).shortName,
    isGoalkeeper: player.position === 'GK',
    value: hasPoints ? formatInteger(points) : undefined,
    detail: status.detail,
    plateTone: score.status,
    captainBadge: pick.isCaptain ? captainBadge : pick.isVice ? 'V' : undefined,
    bonus: score.bonus,
    isBonusConfirmed: isConfirmed,
    substitution: substitution && direction,
    accessibilityLabel: [
      player.name,
      describeRole(scoredPick, isTripleCaptain),
      hasPoints && formatCount(points, 'point'),
      status.spoken,
      score.bonus > 0 && `${score.bonus} ${isConfirmed ? 'bonus' : 'projected bonus'}`,
      substitution && SUBSTITUTION_TEXTS[substitution.state][direction],
    ]
      .filter(Boolean)
      .join(', '),
  };
}
