import { parseArgs } from 'node:util';

import { resolveArgumentPath, runCommand } from '@/dev/scripts/runCommand';

import {
  FIT_GAMEWEEKS,
  HELD_OUT_GAMEWEEKS,
  listPredictions,
  measureAccuracy,
  type Prediction,
} from './backtest';
import { fitParameters } from './fit';
import { readTrainingData } from './trainingData';

function formatRow(cells: string[]): string {
  return cells.map((cell) => cell.padStart(14)).join('');
}

function printAccuracy(label: string, predictions: Prediction[]): void {
  const { playerCount, modelRmse, baselineRmse, ratio } = measureAccuracy(predictions);
  const figures = [modelRmse, baselineRmse, ratio].map((value) => value.toFixed(3));
  console.log(formatRow([label, String(playerCount), ...figures]));
}

function printBacktest(directory: string, label: string, gameweeks: number[]): void {
  const predictions = gameweeks.map((gameweek) => listPredictions(directory, gameweek));
  predictions.forEach((rows, index) => printAccuracy(String(gameweeks[index]), rows));
  printAccuracy(label, predictions.flat());
}

function roundNumber(_: string, value: unknown): unknown {
  return typeof value === 'number' ? Number(value.toFixed(3)) : value;
}

async function runBacktest(): Promise<number> {
  const { values, positionals } = parseArgs({
    options: { fit: { type: 'boolean' } },
    allowPositionals: true,
  });
  if (!positionals[0]) throw new Error('Usage: npm run backtest -- <directory> [--fit]');
  const directory = resolveArgumentPath(positionals[0]);

  if (values.fit) {
    console.log(JSON.stringify(fitParameters(readTrainingData(directory)), roundNumber, 2));
    return 0;
  }
  console.log(formatRow(['Gameweek', 'Players', 'Model RMSE', 'ep_next RMSE', 'Ratio']));
  printBacktest(directory, 'Fitted', FIT_GAMEWEEKS);
  printBacktest(directory, 'Held out', HELD_OUT_GAMEWEEKS);
  return 0;
}

runCommand(runBacktest);
