import { isFixtureLive } from '@/lib/domain/game/fixtureState';
import { listUpcomingGameweeks } from '@/lib/domain/game/gameweeks';
import { formatMatchMinute, formatMatchScore } from '@/lib/domain/matches/formatMatch';
import { listMatches } from '@/lib/domain/matches/matchList';
import { getDisplayedPoints, isScoreFinal } from '@/lib/domain/scoring/gameweekScore';
import { formatInteger } from '@/lib/format/numbers';
import { formatDayAndTime } from '@/lib/format/times';
import type { GameIndex, Gameweek } from '@/types/game';
import { POSITIONS } from '@/types/player';
import type { GameweekScore, ScoredPick, ScoreIndex } from '@/types/score';
import type { FollowedTeam } from '@/types/team';
import type { WidgetPlayer, WidgetSummary } from '@/types/widget';

const LIVE_URL = 'armband:///';

export interface WidgetInput {
  team: FollowedTeam | null;
  game: GameIndex | undefined;
  /** The current gameweek. */
  index: ScoreIndex | undefined;
  /** Undefined until loaded; null when the team has no lineup. */
  score: GameweekScore | null | undefined;
  isConfirmed: boolean;
  /** When the service produced the figures. */
  updatedAtMs: number;
  nowMs: number;
}

type WidgetContent = Pick<WidgetSummary, 'kind' | 'headline' | 'detail'> & Partial<WidgetSummary>;

function describePlayer(row: ScoredPick, score: GameweekScore, game: GameIndex): WidgetPlayer {
  const { playerId, hasPlayed, status } = row.score;
  const captainMark = score.activeChip === '3xc' ? '(TC)' : '(C)';
  return {
    name: [
      game.playersById.get(playerId)?.name,
      playerId === score.effectiveCaptainId && captainMark,
      score.substitutions.some(({ inId }) => inId === playerId) && '↑',
    ]
      .filter(Boolean)
      .join(' '),
    points: hasPlayed || status === 'didNotPlay' ? formatInteger(getDisplayedPoints(row)) : '–',
    isPlaying: status === 'playing',
  };
}

function describeLineup(
  score: GameweekScore,
  game: GameIndex,
): Pick<WidgetSummary, 'captain' | 'lineup'> {
  const captainRow = score.picks.find(({ pick }) => pick.playerId === score.effectiveCaptainId);
  const captain = captainRow && describePlayer(captainRow, score, game);
  return {
    captain: captain ? `${captain.name} ${captain.points}` : 'No captain played',
    lineup: POSITIONS.flatMap((position) =>
      score.picks
        .filter((row) => row.multiplier > 0 && row.score.position === position)
        .map((row) => describePlayer(row, score, game)),
    ),
  };
}

function describeScore(
  score: GameweekScore,
  index: ScoreIndex,
  game: GameIndex,
  isFinal: boolean,
): WidgetContent {
  const liveFixtures = listMatches(index, score.picks).filter(isFixtureLive);
  return {
    kind: 'score',
    overline: `GW ${score.gameweek}`,
    isLive: liveFixtures.length > 0,
    headline: formatInteger(score.livePoints),
    detail: isFinal ? 'Final score' : `${formatInteger(score.projectedPoints)} projected`,
    isDetailEstimate: !isFinal,
    ...describeLineup(score, game),
    matches: liveFixtures.map((fixture) => ({
      score: formatMatchScore(game, fixture),
      minute: formatMatchMinute(fixture),
    })),
  };
}

function describeDeadline({ id, deadlineMs }: Gameweek, nowMs: number): WidgetContent {
  return {
    kind: 'deadline',
    overline: `GW ${id} deadline`,
    headline: formatDayAndTime(deadlineMs, nowMs),
    detail: 'No points yet',
  };
}

function createPrompt(headline: string, detail: string): WidgetContent {
  return { kind: 'prompt', headline, detail };
}

function describeContent({
  team,
  game,
  index,
  score,
  isConfirmed,
  nowMs,
}: WidgetInput): WidgetContent {
  const notLoadedPrompt = createPrompt('No score yet', 'Open Armband to load it.');
  if (!team) return createPrompt('Follow a team', 'Open Armband and enter your team ID.');
  if (!game) return notLoadedPrompt;
  if (team.season !== game.season)
    return createPrompt('New season', 'Open Armband and enter your new team ID.');

  const [nextGameweek] = listUpcomingGameweeks(game, nowMs);
  if (score && index) {
    const isFinal = isScoreFinal(score, isConfirmed);
    if (!isFinal || !nextGameweek) return describeScore(score, index, game, isFinal);
    return {
      ...describeDeadline(nextGameweek, nowMs),
      ...describeLineup(score, game),
      detail: `GW ${score.gameweek}: ${formatInteger(score.livePoints)} pts`,
    };
  }
  const hasNoLineup = score === null || game.currentGameweek === null;
  return hasNoLineup && nextGameweek ? describeDeadline(nextGameweek, nowMs) : notLoadedPrompt;
}

/** The one summary that every widget size on both platforms draws. */
export function buildWidgetSummary(input: WidgetInput): WidgetSummary {
  const { team, updatedAtMs, nowMs } = input;
  const content = describeContent(input);
  const summary = {
    url: team ? `${LIVE_URL}?teamId=${encodeURIComponent(team.id)}` : LIVE_URL,
    overline: 'Armband',
    teamName: team?.teamName ?? '',
    isLive: false,
    isDetailEstimate: false,
    captain: '',
    // Always with the day, because the widget can stay unchanged for days.
    updatedText: content.kind === 'prompt' ? '' : `Updated ${formatDayAndTime(updatedAtMs, nowMs)}`,
    lineup: [],
    matches: [],
    ...content,
  };
  const { kind, teamName, overline, headline, detail, captain, updatedText } = summary;
  const spokenHeadline = kind === 'score' ? `${headline} points` : headline;
  return {
    ...summary,
    accessibilityLabel: [
      teamName,
      overline.replace('GW', 'Gameweek'),
      spokenHeadline,
      detail,
      captain,
      updatedText,
    ]
      .filter(Boolean)
      .join(', '),
  };
}
