import { HOUR_MS } from '@/constants/time';
import { listUpcomingGameweeks } from '@/lib/domain/game/gameweeks';
import { formatDayAndTime } from '@/lib/format/times';
import type { Game } from '@/types/game';
import type { Reminder } from '@/types/notification';

const LEAD_TIMES_HOURS = [24, 2];
/** Reminders continue for this many gameweeks without a run of the app. iOS holds at most 64. */
const PLANNED_GAMEWEEK_COUNT = 5;

/** The reminders of the next deadlines, including those whose own time has already passed. */
export function planDeadlineReminders(game: Game, nowMs: number): Reminder[] {
  return listUpcomingGameweeks(game, nowMs)
    .slice(0, PLANNED_GAMEWEEK_COUNT)
    .flatMap(({ id, deadlineMs }) =>
      LEAD_TIMES_HOURS.map((leadTimeHours): Reminder => {
        const timeMs = deadlineMs - leadTimeHours * HOUR_MS;
        return {
          // With the time, so a deadline that moves replaces its reminders.
          id: `${game.season}:deadline:${id}:${leadTimeHours}:${deadlineMs}`,
          kind: 'deadline',
          title: `Gameweek ${id} deadline in ${leadTimeHours} hours`,
          body: `Your team locks ${formatDayAndTime(deadlineMs, timeMs)}. Check your lineup and captain.`,
          path: '/pick-team',
          timeMs,
        };
      }),
    );
}
