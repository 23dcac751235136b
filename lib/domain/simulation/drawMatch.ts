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

function drawRole(participant: Participant, random: Random): void {
  const { roles } = participant;
  participant.role = null;
  participant.drawnConcededCount = 0;
  participant.drawnGoalCount = 0;
  participant.drawnAssistCount = 0;
  let remainder = random();
  for (let index = 0; index < roles.length && remainder >= 0; index += 1) {
    remainder -= roles[index]?.probability ?? 0;
    if (remainder < 0) participant.role = roles[index] ?? null;
  }
}

function isPlayingAt({ role }: Participant, minute: number): boolean {
  return role !== null && role.fromMinute <= minute && minute < role.toMinute;
}

/** Selects a player in proportion to `share`. Undefined stands for a player whom no team picked. */
function drawPlayer(
  players: readonly Participant[],
  share: 'goalShare' | 'assistShare',
  random: Random,
): Participant | undefined {
  let remainder = random();
  return players.find(({ model }) => (remainder -= model.rates[share]) < 0);
}

function drawGoals(attack: Side, defence: Side, fromMinute: number, random: Random): void {
  for (let count = drawPoisson(random, attack.remainingGoals); count > 0; count -= 1) {
    const minute = fromMinute + random() * (MATCH_MINUTES - fromMinute);
    const attackers = attack.participants.filter((player) => isPlayingAt(player, minute));
    const scorer = drawPlayer(attackers, 'goalShare', random);
    const assister = drawPlayer(attackers, 'assistShare', random);
    if (scorer) scorer.drawnGoalCount += 1;
    if (assister && assister !== scorer) assister.drawnAssistCount += 1;
    defence.participants.forEach((player) => {
      if (isPlayingAt(player, minute)) player.drawnConcededCount += 1;
    });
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

/**
 * Plays the rest of the match once and adds each player's points to their outcome. Goals are drawn
 * per club, so team-mates keep or lose a clean sheet together, and against the opponents' goals.
 */
export function drawMatch({ home, away, fromMinute }: RemainingMatch, random: Random): void {
  const participants = home.participants.concat(away.participants);
  participants.forEach((player) => drawRole(player, random));
  drawGoals(home, away, fromMinute, random);
  drawGoals(away, home, fromMinute, random);
  participants.forEach((player) => {
    if (!player.role) return;
    player.outcome.points += drawPoints(player, player.role, random);
    player.outcome.hasMinutes = true;
  });
}
