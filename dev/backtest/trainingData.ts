import path from 'node:path';

import { z } from 'zod';

import { openRecording } from '@/dev/recordings/openRecording';
import { readProjectionInputs } from '@/dev/recordings/projectionInputs';
import type { Recording } from '@/dev/recordings/recording';
import { createPlayer } from '@/dev/testing/records';
import type { ProjectionInputs } from '@/lib/domain/projections/projections';
import type { Fixture } from '@/types/fixture';
import type { LiveStat } from '@/types/live';
import type { Player } from '@/types/player';

import { FIT_GAMEWEEKS, openDeadlineRecording, openSeasonRecording } from './backtest';

/** The app's live parser omits these figures, because it reads their totals from the bootstrap. */
const figuresSchema = z.object({
  minutes: z.number(),
  goals_scored: z.number(),
  assists: z.number(),
  saves: z.number(),
  yellow_cards: z.number(),
  defensive_contribution: z.number(),
  expected_goals: z.coerce.number(),
  expected_assists: z.coerce.number(),
  expected_goals_conceded: z.coerce.number(),
});
type Figures = z.infer<typeof figuresSchema>;
const liveSchema = z.object({
  elements: z.array(z.object({ id: z.number(), stats: figuresSchema })),
});

/** A player, as known before the deadline, and the player's only fixture of the gameweek. */
interface Observation {
  player: Player;
  fixture: Fixture;
  stat: LiveStat;
  expectedGoals: number;
}

export interface TrainingGameweek {
  players: Player[];
  observations: Observation[];
  /** Null for the previous season, which has no flags or ownership from before each deadline. */
  inputs: ProjectionInputs | null;
}

function readFigures(season: Recording, gameweek: number): Map<number, Figures> {
  const live = season.parseFile(`event/${gameweek}/live.json`, (body) => liveSchema.parse(body));
  return new Map(live.elements.map(({ id, stats }) => [id, stats]));
}

function listObservations(season: Recording, gameweek: number, players: Player[]): Observation[] {
  const playersById = new Map(players.map((player) => [player.id, player]));
  const figures = readFigures(season, gameweek);
  return season.readLiveGameweek(gameweek).stats.flatMap((stat) => {
    const player = playersById.get(stat.playerId);
    const fixture = season.readFixtures().find(({ id }) => id === stat.fixtureIds[0]);
    if (!player || !fixture || stat.fixtureIds.length > 1) return [];
    if (player.clubId !== fixture.homeClubId && player.clubId !== fixture.awayClubId) return [];
    return [{ player, fixture, stat, expectedGoals: figures.get(player.id)?.expected_goals ?? 0 }];
  });
}

/** Adds one gameweek to the season totals that the model reads. */
function addFigures(player: Player, figures: Figures | undefined): Player {
  if (!figures) return player;
  return {
    ...player,
    minutes: player.minutes + figures.minutes,
    goalCount: player.goalCount + figures.goals_scored,
    assistCount: player.assistCount + figures.assists,
    saveCount: player.saveCount + figures.saves,
    yellowCardCount: player.yellowCardCount + figures.yellow_cards,
    defensiveActionCount: player.defensiveActionCount + figures.defensive_contribution,
    expectedGoals: player.expectedGoals + figures.expected_goals,
    expectedAssists: player.expectedAssists + figures.expected_assists,
    expectedGoalsConceded: player.expectedGoalsConceded + figures.expected_goals_conceded,
  };
}

/**
 * That season's bootstrap is from its end, so it supplies only position, club and the price at the
 * start. The totals are rebuilt from the live files before each gameweek.
 */
function readPreviousSeason(directory: string): TrainingGameweek[] {
  const season = openRecording(path.join(directory, '2025-26', 'classic-league-full-season'));
  let players = season
    .readGame()
    .players.map(({ id, clubId, position, seasonStartPriceTenths }) =>
      createPlayer({ id, clubId, position, priceTenths: seasonStartPriceTenths }),
    );
  return season.listLiveGameweeks().map((gameweek) => {
    const observations = listObservations(season, gameweek, players);
    const row = { players, observations, inputs: null };
    const figures = readFigures(season, gameweek);
    players = players.map((player) => addFigures(player, figures.get(player.id)));
    return row;
  });
}

/** The previous season and `FIT_GAMEWEEKS`. */
export function readTrainingData(directory: string): TrainingGameweek[] {
  const season = openSeasonRecording(directory);
  const currentSeason = FIT_GAMEWEEKS.map((gameweek) => {
    const inputs = readProjectionInputs(openDeadlineRecording(directory, gameweek), season);
    const { players } = inputs.game;
    const observations = listObservations(season, gameweek, players);
    return { players, observations, inputs };
  });
  return [...readPreviousSeason(directory), ...currentSeason];
}
