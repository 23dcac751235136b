import { calculateBonusFromReturns } from '@/lib/domain/projections/fixturePoints';
import { PARAMETERS } from '@/lib/domain/projections/parameters';
import { MAX_BONUS } from '@/lib/domain/scoring/bonus';
import {
  ASSIST_POINTS,
  calculateAppearancePoints,
  calculateConcessionPoints,
  DEFENSIVE_CONTRIBUTION_POINTS,
  GOAL_POINTS,
  MATCH_MINUTES,
  SAVES_PER_POINT,
  YELLOW_CARD_POINTS,
} from '@/lib/domain/scoring/pointsTable';

import { drawPoisson, roundRandomly, type Random } from './random';
import type { Participant, RemainingMatch, Role, Side } from './remainingMatches';

function drawRole({ roles }: Participant, random: Random): Role | null {
  let remainder = random();
  for (const role of roles) {
    remainder -= role.probability;
    if (remainder < 0) return role;
  }
  return null;
}

function startTrial({ participants }: Side, random: Random): void {
  for (const player of participants) {
    player.role = drawRole(player, random);
    player.drawnConcededCount = 0;
    player.drawnGoalCount = 0;
    player.drawnAssistCount = 0;
  }
}

function isPlayingAt({ role }: Participant, minute: number): boolean {
  return role !== null && role.fromMinute <= minute && minute < role.toMinute;
}

/** Draws the scorer and the assist. A remainder above 0 stands for a player whom no team picked. */
function creditGoal({ participants }: Side, minute: number, random: Random): void {
  let goalRemainder = random();
  let assistRemainder = random();
  for (const player of participants) {
    if (!isPlayingAt(player, minute)) continue;
    const { goalShare, assistShare } = player.model.rates;
    const isScorer = goalRemainder >= 0 && goalRemainder < goalShare;
    goalRemainder -= goalShare;
    if (isScorer) {
      player.drawnGoalCount += 1;
      continue;
    }
    const shareOfOthersGoals = assistShare / (1 - goalShare);
    if (assistRemainder >= 0 && assistRemainder < shareOfOthersGoals) player.drawnAssistCount += 1;
    assistRemainder -= shareOfOthersGoals;
  }
}

function drawGoals(attack: Side, defence: Side, fromMinute: number, random: Random): void {
  for (let count = drawPoisson(random, attack.remainingGoals); count > 0; count -= 1) {
    const minute = fromMinute + random() * (MATCH_MINUTES - fromMinute);
    creditGoal(attack, minute, random);
    for (const player of defence.participants) {
      if (isPlayingAt(player, minute)) player.drawnConcededCount += 1;
    }
  }
}

function drawSavePoints(player: Participant, matchShare: number, random: Random): number {
  if (player.savesPer90 === 0) return 0;
  const saveCount = drawPoisson(random, player.savesPer90 * matchShare);
  return Math.floor(((player.saveCount % SAVES_PER_POINT) + saveCount) / SAVES_PER_POINT);
}

/** The change in the player's points over the rest of the match. */
function drawPoints(player: Participant, role: Role, random: Random): number {
  const { position, rates } = player.model;
  const addedMinutes = role.toMinute - role.fromMinute;
  const matchShare = addedMinutes / MATCH_MINUTES;
  const minutes = player.minutes + addedMinutes;
  const concededCount = player.concededCount + player.drawnConcededCount;
  const concessionPoints = calculateConcessionPoints(position, minutes, concededCount);
  const goalPoints = player.drawnGoalCount * GOAL_POINTS[position];
  const assistPoints = player.drawnAssistCount * ASSIST_POINTS;

  // The bonus so far counts for the part of the match that has been played.
  const cleanSheetPoints = concessionPoints > 0 ? concessionPoints * matchShare : 0;
  const meanBonus =
    player.bonus * (1 - matchShare) +
    rates.bonusPer90 * matchShare +
    calculateBonusFromReturns(goalPoints, assistPoints, cleanSheetPoints, PARAMETERS);

  let points = calculateAppearancePoints(minutes) + concessionPoints - player.replacedPoints;
  points += goalPoints + assistPoints + drawSavePoints(player, matchShare, random);
  points += Math.min(MAX_BONUS, roundRandomly(random, meanBonus)) - player.bonus;
  if (random() < role.contributionProbability) points += DEFENSIVE_CONTRIBUTION_POINTS;
  if (random() < rates.yellowCardsPer90 * matchShare) points += YELLOW_CARD_POINTS;
  return points;
}

function addPoints({ participants }: Side, random: Random): void {
  for (const player of participants) {
    if (!player.role) continue;
    player.outcome.points += drawPoints(player, player.role, random);
    player.outcome.hasMinutes = true;
  }
}

/**
 * Plays the rest of the match once and adds each player's points to their outcome. Goals are drawn
 * per club, so team-mates keep or lose a clean sheet together, and against the opponents' goals.
 */
export function drawMatch({ home, away, fromMinute }: RemainingMatch, random: Random): void {
  startTrial(home, random);
  startTrial(away, random);
  drawGoals(home, away, fromMinute, random);
  drawGoals(away, home, fromMinute, random);
  addPoints(home, random);
  addPoints(away, random);
}
