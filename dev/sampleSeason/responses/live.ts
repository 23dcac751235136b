import type { Player } from '../players';
import { EMPTY_STATS, explainPoints, sumStats } from '../playerStats';
import { hasClub, type Fixture } from '../schedule';
import type { FixtureState, Snapshot } from '../snapshot';
import { formatTimestamp } from '../time';
import { sortByKickoff } from './fixtures';
import { formatStats } from './formatStats';

/** The service publishes the ICT figures only at confirmation. */
const UNPUBLISHED_ICT = { influence: 0, creativity: 0, threat: 0 };

function formatLiveElement(snapshot: Snapshot, player: Player, gameweek: number): object {
  const matches = sortByKickoff(
    snapshot.season.getFixtures(gameweek).filter((fixture) => hasClub(fixture, player.club)),
  ).map((fixture) => {
    const { hasEnded, statsByPlayer } = snapshot.getFixtureState(fixture);
    return { fixture, hasEnded, stats: statsByPlayer.get(player) ?? EMPTY_STATS };
  });
  const total = sumStats(matches.map(({ stats }) => stats));
  const hasPlayed = total.minutes > 0;
  const isOut = !hasPlayed && matches.every(({ hasEnded }) => hasEnded);
  return {
    id: player.id,
    stats: {
      ...formatStats(snapshot.isConfirmed(gameweek) ? total : { ...total, ...UNPUBLISHED_ICT }),
      in_dreamteam: false,
      played: hasPlayed,
      can_auto_sub_out: isOut,
      can_auto_sub_in: !isOut,
    },
    explain: matches.map(({ fixture, stats }) => ({
      fixture: fixture.id,
      stats: explainPoints(stats, player.position).map(({ identifier, points }) => ({
        identifier,
        points,
        value: stats[identifier],
        points_modification: 0,
      })),
    })),
    modified: false,
  };
}

export function createLiveResponse(snapshot: Snapshot, gameweek: number): object {
  const players = gameweek <= snapshot.currentGameweek ? snapshot.season.players : [];
  return { elements: players.map((player) => formatLiveElement(snapshot, player, gameweek)) };
}

function getPointsStatus(states: FixtureState[]): string {
  if (states.every((state) => state.isConfirmed)) return 'r';
  if (states.every((state) => state.hasEnded)) return 'p';
  return states.some((state) => state.hasStarted) ? 'l' : '';
}

export function createEventStatusResponse(snapshot: Snapshot): object {
  const event = snapshot.currentGameweek;
  const fixtures = snapshot.season.getFixtures(event);
  const isConfirmed = event > 0 && snapshot.isConfirmed(event);
  const getDate = ({ kickoffMs }: Fixture): string =>
    formatTimestamp(Number(kickoffMs)).slice(0, 10);
  return {
    status: [...new Set(fixtures.map(getDate))].sort().map((date) => ({
      bonus_added: isConfirmed,
      date,
      event,
      points: getPointsStatus(
        fixtures.filter((fixture) => getDate(fixture) === date).map(snapshot.getFixtureState),
      ),
    })),
    leagues: isConfirmed ? 'Updated' : '',
  };
}
