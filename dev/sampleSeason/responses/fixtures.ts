import { getDifficulty, type Club } from '../clubs';
import { sortDescending, sumBy } from '../collections';
import type { StatName } from '../playerStats';
import type { Fixture } from '../schedule';
import type { FixtureState, Snapshot } from '../snapshot';
import { formatTimestamp } from '../time';

const FIXTURE_STAT_NAMES: StatName[] = [
  'goals_scored',
  'assists',
  'own_goals',
  'penalties_saved',
  'penalties_missed',
  'yellow_cards',
  'red_cards',
  'saves',
  'bonus',
  'bps',
  'defensive_contribution',
];

function listStatValues(
  state: FixtureState,
  club: Club,
  name: StatName,
): { value: number; element: number }[] {
  const rows: { value: number; element: number }[] = [];
  state.statsByPlayer.forEach((stats, player) => {
    if (player.club === club && stats[name] !== 0)
      rows.push({ value: stats[name], element: player.id });
  });
  return sortDescending(rows, ({ value }) => value);
}

export function formatKickoffTime({ kickoffMs }: Fixture): string | null {
  return kickoffMs === null ? null : formatTimestamp(kickoffMs);
}

export function formatScore(fixture: Fixture, state: FixtureState): object {
  const countGoals = (club: Club): number | null =>
    state.hasStarted
      ? sumBy(listStatValues(state, club, 'goals_scored'), (row) => row.value)
      : null;
  return { team_h_score: countGoals(fixture.homeClub), team_a_score: countGoals(fixture.awayClub) };
}

/** The fields shared by `fixtures/` and `element-summary/`. */
export function formatFixtureSummary(fixture: Fixture, state: FixtureState): object {
  return {
    id: fixture.id,
    code: 3_000_000 + fixture.id,
    event: fixture.gameweek,
    kickoff_time: formatKickoffTime(fixture),
    provisional_start_time: false,
    team_h: fixture.homeClub.id,
    team_a: fixture.awayClub.id,
    ...formatScore(fixture, state),
    finished: state.isConfirmed,
    minutes: state.minute,
  };
}

export function sortByKickoff(fixtures: Fixture[]): Fixture[] {
  return sortDescending(fixtures, ({ kickoffMs }) => -(kickoffMs ?? 0));
}

export function createFixturesResponse(snapshot: Snapshot, gameweek: number | null): object[] {
  const { season } = snapshot;
  const fixtures = gameweek === null ? season.fixtures : season.getFixtures(gameweek);
  return sortByKickoff(fixtures).map((fixture) => {
    const state = snapshot.getFixtureState(fixture);
    return {
      ...formatFixtureSummary(fixture, state),
      started: fixture.gameweek === null ? null : state.hasStarted,
      finished_provisional: state.hasEnded,
      team_h_difficulty: getDifficulty(fixture.awayClub, false),
      team_a_difficulty: getDifficulty(fixture.homeClub, true),
      pulse_id: 0,
      stats: (state.hasStarted ? FIXTURE_STAT_NAMES : []).map((identifier) => ({
        identifier,
        a: listStatValues(state, fixture.awayClub, identifier),
        h: listStatValues(state, fixture.homeClub, identifier),
      })),
    };
  });
}
