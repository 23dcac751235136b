import { sortDescending, sumBy } from '../collections';
import { AVAILABLE, getPrice, POSITION_RULES, POSITIONS, type Player } from '../players';
import { EMPTY_STATS, sumStats, type PlayerStats } from '../playerStats';
import { hasClub } from '../schedule';
import type { Snapshot } from '../snapshot';
import { DAY_MS, formatPreciseTimestamp } from '../time';
import { calculateIctIndex, formatStats } from './formatStats';
import { formatMarketFields } from './market';

const FORM_PERIOD_MS = 30 * DAY_MS;
const NEWS_TIME_MS = Date.parse('2027-01-07T14:30:00Z');

interface PlayerSummary {
  player: Player;
  price: number;
  total: PlayerStats;
  form: number;
  pointsPerGame: number;
}

const RANKED_FIELDS: Record<string, (summary: PlayerSummary) => number> = {
  influence: ({ total }) => total.influence,
  creativity: ({ total }) => total.creativity,
  threat: ({ total }) => total.threat,
  ict_index: ({ total }) => calculateIctIndex(total),
  now_cost: ({ price }) => price,
  form: ({ form }) => form,
  points_per_game: ({ pointsPerGame }) => pointsPerGame,
  selected: ({ player }) => player.ownershipPercent,
};

function summarizePlayer(snapshot: Snapshot, player: Player): PlayerSummary {
  const matches = snapshot.season.fixtures
    .filter((fixture) => hasClub(fixture, player.club))
    .filter((fixture) => snapshot.getFixtureState(fixture).hasStarted)
    .map((fixture) => ({
      isRecent: snapshot.nowMs - Number(fixture.kickoffMs) <= FORM_PERIOD_MS,
      stats: snapshot.getFixtureState(fixture).statsByPlayer.get(player) ?? EMPTY_STATS,
    }));
  const recentMatches = matches.filter(({ isRecent }) => isRecent);
  const appearances = matches.map(({ stats }) => stats).filter(({ minutes }) => minutes > 0);
  const total = sumStats(appearances);
  return {
    player,
    price: getPrice(player, snapshot.currentGameweek + 1),
    total,
    form: sumBy(recentMatches, ({ stats }) => stats.total_points) / (recentMatches.length || 1),
    pointsPerGame: total.total_points / (appearances.length || 1),
  };
}

/** Returns the `*_rank` and `*_rank_type` fields of each summary. */
function rankPlayers(summaries: PlayerSummary[]): Map<PlayerSummary, Record<string, number>> {
  const ranks = new Map(summaries.map((summary) => [summary, {} as Record<string, number>]));
  const assignRanks = (sorted: PlayerSummary[], key: string): void =>
    sorted.forEach((summary, index) => {
      const fields = ranks.get(summary);
      if (fields) fields[key] = index + 1;
    });
  for (const [name, getValue] of Object.entries(RANKED_FIELDS)) {
    const sorted = sortDescending(summaries, getValue);
    assignRanks(sorted, `${name}_rank`);
    for (const position of POSITIONS) {
      assignRanks(
        sorted.filter(({ player }) => player.position === position),
        `${name}_rank_type`,
      );
    }
  }
  return ranks;
}

function formatRates(total: PlayerStats): object {
  const getRate = (value: number): number =>
    Math.round((9000 * value) / (total.minutes || 1)) / 100;
  return {
    expected_goals_per_90: getRate(total.expected_goals),
    expected_assists_per_90: getRate(total.expected_assists),
    expected_goal_involvements_per_90: getRate(total.expected_goals + total.expected_assists),
    expected_goals_conceded_per_90: getRate(total.expected_goals_conceded),
    goals_conceded_per_90: getRate(total.goals_conceded),
    saves_per_90: getRate(total.saves),
    starts_per_90: getRate(total.starts),
    clean_sheets_per_90: getRate(total.clean_sheets),
    defensive_contribution_per_90: getRate(total.defensive_contribution),
  };
}

function formatSetPieces({ position, depthIndex }: Player): object {
  const midfieldOrder = position === 'MID' && depthIndex < 3 ? depthIndex + 1 : null;
  const penaltyOrder = ['FWD', 'MID'].indexOf(position) + 1;
  return {
    corners_and_indirect_freekicks_order: midfieldOrder,
    corners_and_indirect_freekicks_text: '',
    direct_freekicks_order: midfieldOrder,
    direct_freekicks_text: '',
    penalties_order: depthIndex === 0 && penaltyOrder > 0 ? penaltyOrder : null,
    penalties_text: '',
  };
}

export function getPlayerCode(player: Player): number {
  return 900_000 + player.id;
}

function formatIdentity(player: Player): object {
  const code = getPlayerCode(player);
  return {
    id: player.id,
    code,
    opta_code: `p${code}`,
    photo: `${code}.jpg`,
    has_temporary_code: false,
    first_name: player.firstName,
    second_name: player.lastName,
    web_name: player.lastName,
    known_name: '',
    birth_date: `${1994 + (player.id % 12)}-0${1 + (player.id % 9)}-15`,
    region: 241,
    element_type: POSITION_RULES[player.position].elementType,
    team: player.club.id,
    team_code: player.club.id,
    team_join_date: '2025-07-01',
    squad_number: null,
    special: false,
    removed: false,
    scout_news_link: '',
    scout_risks: [],
  };
}

function formatElement(snapshot: Snapshot, summary: PlayerSummary): object {
  const { player, price, total, form, pointsPerGame } = summary;
  const { currentGameweek, season } = snapshot;
  const isFlagPublished = currentGameweek > 0 || player.availability.status === 'u';
  const { status, chance, news } = isFlagPublished ? player.availability : AVAILABLE;
  const formatExpectedPoints = (gameweek: number): string => {
    const fixtures = season.getFixtures(gameweek).filter((item) => hasClub(item, player.club));
    const pointsPerFixture = currentGameweek > 0 ? form : price / 20;
    return ((fixtures.length * pointsPerFixture * (chance ?? 100)) / 100).toFixed(1);
  };
  return {
    ...formatIdentity(player),
    ...formatMarketFields(snapshot, player),
    ...formatStats(total),
    ...formatRates(total),
    ...formatSetPieces(player),
    status,
    news,
    news_added: news ? formatPreciseTimestamp(Math.min(snapshot.nowMs, NEWS_TIME_MS)) : null,
    chance_of_playing_this_round: chance,
    chance_of_playing_next_round: chance,
    can_select: status !== 'u',
    can_transact: true,
    event_points: snapshot.getScores(currentGameweek).get(player) ?? 0,
    form: form.toFixed(1),
    points_per_game: pointsPerGame.toFixed(1),
    ep_this: currentGameweek > 0 ? formatExpectedPoints(currentGameweek) : null,
    ep_next: formatExpectedPoints(currentGameweek + 1),
    value_form: ((10 * form) / price).toFixed(1),
    value_season: ((10 * total.total_points) / price).toFixed(1),
    dreamteam_count: 0,
    in_dreamteam: false,
  };
}

export function formatElements(snapshot: Snapshot): object[] {
  const summaries = snapshot.season.players.map((player) => summarizePlayer(snapshot, player));
  const ranks = rankPlayers(summaries);
  return summaries.map((summary) => ({
    ...formatElement(snapshot, summary),
    ...ranks.get(summary),
  }));
}
