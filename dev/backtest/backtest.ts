import path from 'node:path';

import { z } from 'zod';

import { openRecording } from '@/dev/recordings/openRecording';
import { readProjectionInputs } from '@/dev/recordings/projectionInputs';
import type { Recording } from '@/dev/recordings/recording';
import { calculateProjections, getExpectedPoints } from '@/lib/domain/projections/projections';

export const FIT_GAMEWEEKS = [4, 5, 6, 7];
/** Never used to choose a parameter or a feature. */
export const HELD_OUT_GAMEWEEKS = [8, 9, 10, 11];

const baselineSchema = z.object({
  elements: z.array(z.object({ id: z.number(), ep_next: z.string().nullable() })),
});

export interface Prediction {
  modelPoints: number;
  /** The game's own `ep_next`. */
  baselinePoints: number;
  actualPoints: number;
}

export interface Accuracy {
  playerCount: number;
  modelRmse: number;
  baselineRmse: number;
  ratio: number;
}

/** The responses from just before the deadline of `gameweek`. */
export function openDeadlineRecording(directory: string, gameweek: number): Recording {
  const setName = `before-deadline-gw${String(gameweek).padStart(2, '0')}`;
  return openRecording(path.join(directory, '2026-27', setName));
}

/** The final live files: earlier gameweeks are inputs, and the projected one is the outcome. */
export function openSeasonRecording(directory: string): Recording {
  return openRecording(path.join(directory, '2026-27', 'mini-league-gw19-live'));
}

/** One row per player in the bootstrap before the deadline, whether or not the player played. */
export function listPredictions(directory: string, gameweek: number): Prediction[] {
  const recording = openDeadlineRecording(directory, gameweek);
  const season = openSeasonRecording(directory);
  const inputs = readProjectionInputs(recording, season);
  const lateInput = inputs.liveGameweeks.find((live) => live.gameweek >= gameweek);
  if (lateInput) {
    throw new Error(`The inputs for gameweek=${gameweek} include gameweek=${lateInput.gameweek}`);
  }

  const projections = calculateProjections(inputs);
  const { stats } = season.readLiveGameweek(gameweek);
  const pointsByPlayerId = new Map(stats.map(({ playerId, points }) => [playerId, points]));
  const { elements } = recording.parseFile('bootstrap-static.json', (body) =>
    baselineSchema.parse(body),
  );
  return elements.map(({ id, ep_next }) => ({
    modelPoints: getExpectedPoints(projections, id, gameweek),
    baselinePoints: Number(ep_next),
    actualPoints: pointsByPlayerId.get(id) ?? 0,
  }));
}

function calculateRmse(rows: readonly Prediction[], field: keyof Prediction): number {
  const sum = rows.reduce((total, row) => total + (row[field] - row.actualPoints) ** 2, 0);
  return Math.sqrt(sum / rows.length);
}

export function measureAccuracy(rows: readonly Prediction[]): Accuracy {
  const modelRmse = calculateRmse(rows, 'modelPoints');
  const baselineRmse = calculateRmse(rows, 'baselinePoints');
  return { playerCount: rows.length, modelRmse, baselineRmse, ratio: modelRmse / baselineRmse };
}
