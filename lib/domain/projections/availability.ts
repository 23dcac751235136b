import { DAY_MS } from '@/constants/time';
import { findNextGameweek } from '@/lib/domain/game/gameweeks';
import type { Game } from '@/types/game';
import type { Player } from '@/types/player';

const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');
const RETURN_DATE_PATTERN = /(?:Expected back|Suspended until) (\d{1,2}) ([A-Z][a-z]{2})/;
/** A date further in the past than this belongs to the following year. */
const MAX_OVERDUE_MS = 60 * DAY_MS;

/** The part of the remaining doubt that clears with each gameweek, when there is no return date. */
const RECOVERY_RATES: Record<Player['status'], number> = {
  available: 1,
  doubtful: 0.5,
  suspended: 0.5,
  injured: 0.1,
  unavailable: 0,
};

/** The deadline of the gameweek that the players' flags refer to. */
export function getFlagDeadlineMs(game: Game): number {
  return (findNextGameweek(game) ?? game.gameweeks.at(-1))?.deadlineMs ?? 0;
}

/** The chance of playing that the game states for the next gameweek. */
export function getFlagProbability({ chanceNextPct, status }: Player): number {
  if (status === 'unavailable') return 0;
  return chanceNextPct === null ? Number(status === 'available') : chanceNextPct / 100;
}

/** The date in news such as "Knee injury - Expected back 10 Oct", which has no year. */
export function parseReturnDate(news: string, referenceMs: number): number | null {
  const [, day, monthName = ''] = RETURN_DATE_PATTERN.exec(news) ?? [];
  const monthIndex = MONTH_NAMES.indexOf(monthName);
  if (monthIndex < 0) return null;

  const earliestMs = referenceMs - MAX_OVERDUE_MS;
  const year = new Date(earliestMs).getUTCFullYear();
  const dateMs = Date.UTC(year, monthIndex, Number(day));
  return dateMs >= earliestMs ? dateMs : Date.UTC(year + 1, monthIndex, Number(day));
}

/**
 * The probability that the player can be selected.
 *
 * @param gameweekOffset 0 for the gameweek that the game's flag refers to, 1 for the one after it.
 */
export function calculateAvailability(
  player: Player,
  gameweekOffset: number,
  kickoffMs: number,
  returnMs: number | null,
): number {
  const flagged = getFlagProbability(player);
  if (gameweekOffset === 0 || flagged === 1) return flagged;

  if (returnMs === null) {
    return 1 - (1 - flagged) * (1 - RECOVERY_RATES[player.status]) ** gameweekOffset;
  }
  if (kickoffMs < returnMs) return flagged;
  if (player.status === 'suspended') return 1;
  // An injured player is a doubt on the expected date, and recovers like one.
  const weeksSinceReturn = (kickoffMs - returnMs) / (7 * DAY_MS);
  return 1 - (1 - flagged) * (1 - RECOVERY_RATES.doubtful) ** (1 + weeksSinceReturn);
}
