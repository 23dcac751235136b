import { getDifficulty, type Club } from '../clubs';
import { getPrice, type Player } from '../players';
import { EMPTY_STATS, sumStats } from '../playerStats';
import { hasClub, type Fixture } from '../schedule';
import type { Snapshot } from '../snapshot';
import { getPlayerCode } from './elements';
import { formatFixtureSummary, formatKickoffTime, formatScore, sortByKickoff } from './fixtures';
import { formatStats } from './formatStats';
import { countOwners, countTransfers } from './market';

function getOpponent(fixture: Fixture, player: Player): Club {
  return fixture.homeClub === player.club ? fixture.awayClub : fixture.homeClub;
}

function formatUpcomingFixture(snapshot: Snapshot, player: Player, fixture: Fixture): object {
  const isHome = fixture.homeClub === player.club;
  return {
    ...formatFixtureSummary(fixture, snapshot.getFixtureState(fixture)),
    event_name: fixture.gameweek === null ? null : `Gameweek ${fixture.gameweek}`,
    is_home: isHome,
    difficulty: getDifficulty(getOpponent(fixture, player), !isHome),
  };
}

function formatHistoryRow(snapshot: Snapshot, player: Player, fixture: Fixture): object {
  const state = snapshot.getFixtureState(fixture);
  const round = Number(fixture.gameweek);
  const transfers = countTransfers(player, round);
  return {
    element: player.id,
    fixture: fixture.id,
    round,
    opponent_team: getOpponent(fixture, player).id,
    was_home: fixture.homeClub === player.club,
    kickoff_time: formatKickoffTime(fixture),
    ...formatScore(fixture, state),
    ...formatStats(state.statsByPlayer.get(player) ?? EMPTY_STATS),
    modified: false,
    value: getPrice(player, round),
    selected: countOwners(player),
    transfers_in: transfers.in,
    transfers_out: transfers.out,
    transfers_balance: transfers.in - transfers.out,
  };
}

/** The previous season reuses this season's full simulation as its totals. */
function formatPastSeason({ season }: Snapshot, player: Player, fixtures: Fixture[]): object {
  const rows = fixtures.map((item) => season.getConfirmedStats(item).get(player) ?? EMPTY_STATS);
  return {
    season_name: `${season.startYear - 1}/${season.startYear % 100}`,
    element_code: getPlayerCode(player),
    start_cost: player.startPrice,
    end_cost: player.startPrice,
    ...formatStats(sumStats(rows)),
  };
}

export function createElementSummaryResponse(snapshot: Snapshot, player: Player): object {
  const fixtures = sortByKickoff(
    snapshot.season.fixtures.filter((fixture) => hasClub(fixture, player.club)),
  );
  const hasStarted = (fixture: Fixture): boolean => snapshot.getFixtureState(fixture).hasStarted;
  return {
    fixtures: fixtures
      .filter((fixture) => !hasStarted(fixture))
      .map((fixture) => formatUpcomingFixture(snapshot, player, fixture)),
    history: fixtures.filter(hasStarted).map((item) => formatHistoryRow(snapshot, player, item)),
    history_past: player.isRegularStarter ? [formatPastSeason(snapshot, player, fixtures)] : [],
  };
}
