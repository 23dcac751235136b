/** Entries with a scripted property. Chips, costs and absences refer to gameweek 21. */
export const SAMPLE_ENTRY_IDS = {
  sampleTeam: 1001,
  transferCost: 1002,
  benchBoost: 1003,
  tripleCaptain: 1004,
  freeHit: 1005,
  absentCaptain: 1006,
  wildcard: 1007,
  longNames: 1008,
  tiedWithSampleTeam: 1009,
  lateJoiner: 1010,
  noLeagues: 1011,
  startsNextGameweek: 1012,
  /** The id of the sample team in the `nextSeason` moment. */
  sampleTeamNextSeason: 2001,
  unknown: 9999999,
} as const;

export const SAMPLE_LEAGUE_IDS = {
  overall: 314,
  office: 9001,
  twoPages: 9002,
  large: 9003,
  lateStart: 9004,
  headToHead: 9005,
} as const;

export const SAMPLE_GAMEWEEKS = { current: 21, double: 23, blank: 25, postponed: 31 } as const;

export const SAMPLE_PLAYER_IDS = {
  odegaard: 16,
  guehi: 495,
  gross: 156,
  kadioglu: 145,
  /** Captain of the sample team in gameweek 21. */
  captain: 520,
  /** Doubtful, and misses the first kickoff of gameweek 21. The sample team starts him. */
  absentStarter: 576,
} as const;

export const SAMPLE_TEAM_NAME = 'Northbank XI';

export const SAMPLE_LOGINS = {
  manager: { email: 'manager@example.test', password: 'armband' },
  noTeam: { email: 'no-team@example.test', password: 'armband' },
} as const;
