import type { Club } from './clubs';
import { createRange, sumBy } from './collections';
import { CLUB_ROSTER, isAbsent, POSITIONS, type Player } from './players';
import { createRandom, type Random } from './random';
import { SAMPLE_GAMEWEEKS } from './sampleIds';
import type { Fixture } from './schedule';

export const MATCH_MINUTES = 90;

export interface Appearance {
  player: Player;
  startMinute: number;
  endMinute: number;
  /** From 0 to 1. Scales the counts that grow with minutes, such as tackles and saves. */
  activity: number;
  /** Added to the BPS when the gameweek is confirmed. */
  bpsRevision: number;
}

export interface Incident {
  type: 'goals_scored' | 'assists' | 'yellow_cards' | 'red_cards' | 'penalties_missed';
  minute: number;
  player: Player;
}

export interface MatchSide {
  club: Club;
  expectedGoals: number;
  totalAttackWeight: number;
  appearances: Appearance[];
  incidents: Incident[];
}

function createAppearances(roster: Player[], gameweek: number, random: Random): Appearance[] {
  const rotationProbability = gameweek === SAMPLE_GAMEWEEKS.current ? 0 : 0.07;
  const createAppearance = (
    player: Player,
    startMinute: number,
    endMinute: number,
  ): Appearance => ({
    player,
    startMinute,
    endMinute,
    activity: random.getFraction(),
    bpsRevision: random.getInteger(-1, 1),
  });
  return POSITIONS.flatMap((position) => {
    const { starterCount } = CLUB_ROSTER[position];
    const candidates = roster.filter(
      (player) =>
        player.position === position &&
        !isAbsent(player, gameweek) &&
        !(player.isRegularStarter && random.getFraction() < rotationProbability),
    );
    const reserves = candidates.slice(starterCount);
    return candidates.slice(0, starterCount).flatMap((starter) => {
      const isReplaced =
        position !== 'GKP' && random.getFraction() < 0.2 + 0.1 * starter.depthIndex;
      const substitute = isReplaced ? reserves.shift() : undefined;
      if (!substitute) return [createAppearance(starter, 0, MATCH_MINUTES)];
      const minute = random.getInteger(56, 86);
      return [
        createAppearance(starter, 0, minute),
        createAppearance(substitute, minute, MATCH_MINUTES),
      ];
    });
  });
}

function createIncidents(
  appearances: Appearance[],
  expectedGoals: number,
  random: Random,
): Incident[] {
  return createRange(1, MATCH_MINUTES).flatMap((minute): Incident[] => {
    const pickPlayer = (getWeight: (player: Player) => number): Player =>
      random.pickWeightedItem(
        appearances.filter((item) => item.startMinute < minute && minute <= item.endMinute),
        (item) => getWeight(item.player),
      ).player;
    const hasOccurred = (countPerMatch: number): boolean =>
      random.getFraction() < countPerMatch / MATCH_MINUTES;

    if (hasOccurred(expectedGoals)) {
      const scorer = pickPlayer((player) => player.attackWeight);
      const assister = pickPlayer((player) => (player === scorer ? 0 : 1 + player.attackWeight));
      return [
        { type: 'goals_scored', minute, player: scorer },
        { type: 'assists', minute, player: assister },
      ];
    }
    if (hasOccurred(0.02)) {
      const player = pickPlayer(({ attackWeight }) => attackWeight ** 2);
      return [{ type: 'penalties_missed', minute, player }];
    }
    if (!hasOccurred(1.7)) return [];
    // A dismissal happens only in the last minute, so that it shortens no appearance.
    const type = minute === MATCH_MINUTES ? 'red_cards' : 'yellow_cards';
    return [{ type, minute, player: pickPlayer(() => 1) }];
  });
}

function removeRepeatedCards(incidents: Incident[]): Incident[] {
  const cards = incidents.filter(({ type }) => type.endsWith('_cards'));
  return incidents.filter(
    (incident) =>
      !cards.includes(incident) ||
      cards.find(({ player }) => player === incident.player) === incident,
  );
}

/** Returns the complete timeline of both sides. */
export function simulateMatch(
  fixture: Fixture,
  getRoster: (club: Club) => Player[],
  seed: number,
): [home: MatchSide, away: MatchSide] {
  const random = createRandom(seed, fixture.id);
  const createSide = (club: Club, opponent: Club, baseGoals: number): MatchSide => {
    const expectedGoals = baseGoals * (0.65 + 0.8 * club.rating) * (1.3 - 0.75 * opponent.rating);
    const appearances = createAppearances(getRoster(club), fixture.gameweek ?? 0, random);
    const starters = appearances.filter(({ startMinute }) => startMinute === 0);
    return {
      club,
      expectedGoals,
      totalAttackWeight: sumBy(starters, ({ player }) => player.attackWeight),
      appearances,
      incidents: removeRepeatedCards(createIncidents(appearances, expectedGoals, random)),
    };
  };
  return [
    createSide(fixture.homeClub, fixture.awayClub, 1.55),
    createSide(fixture.awayClub, fixture.homeClub, 1.25),
  ];
}
