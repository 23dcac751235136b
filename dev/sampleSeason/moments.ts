/** The UTC time of each moment, in chronological order. All game state derives from this time. */
const MOMENT_TIMES = {
  preseason: '2026-08-15T10:00:00Z',
  beforeDeadline: '2027-01-08T18:00:00Z',
  maintenance: '2027-01-09T11:10:00Z',
  beforeKickoff: '2027-01-09T12:00:00Z',
  minute10: '2027-01-09T12:40:00Z',
  minute30: '2027-01-09T13:00:00Z',
  minute60: '2027-01-09T13:45:00Z',
  betweenMatches: '2027-01-09T14:45:00Z',
  afternoonMinute30: '2027-01-09T15:30:00Z',
  live: '2027-01-09T16:22:00Z',
  afternoonMinute85: '2027-01-09T16:40:00Z',
  eveningMatch: '2027-01-09T18:45:00Z',
  secondDay: '2027-01-10T17:45:00Z',
  ended: '2027-01-10T19:00:00Z',
  confirmed: '2027-01-11T12:00:00Z',
  doubleGameweekLive: '2027-01-27T21:07:00Z',
  blankGameweekLive: '2027-02-06T16:22:00Z',
  seasonEnd: '2027-05-11T12:00:00Z',
  nextSeason: '2027-08-14T10:00:00Z',
} as const;

export type Moment = keyof typeof MOMENT_TIMES;

export const MOMENTS = Object.keys(MOMENT_TIMES) as Moment[];

export const DEFAULT_MOMENT: Moment = 'live';

export const MATCH_DAY_MOMENTS = MOMENTS.slice(
  MOMENTS.indexOf('beforeKickoff'),
  MOMENTS.indexOf('confirmed') + 1,
);

export function getMomentTimeMs(moment: Moment): number {
  if (!MOMENTS.includes(moment)) {
    throw new Error(`Unknown moment=${moment}: expected one of ${MOMENTS.join(', ')}`);
  }
  return Date.parse(MOMENT_TIMES[moment]);
}
