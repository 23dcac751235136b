import type { ChipName } from './chips';
import { createRange, getItem } from './collections';
import { SAMPLE_ENTRY_IDS, SAMPLE_PLAYER_IDS, SAMPLE_TEAM_NAME } from './sampleIds';
import type { StartYear } from './season';

/** What an entry does for gameweek 21. */
interface EntryScript {
  chip?: ChipName;
  captainId?: number;
  /** Transfers beyond the free ones, which a scripted entry always uses up. */
  paidTransferCount?: number;
}

export interface EntryProfile {
  id: number;
  name: string;
  firstName: string;
  lastName: string;
  seed: number;
  startGameweek: number;
  /** Bought for the first gameweek and never sold. */
  retainedPlayerIds: number[];
  /** Chooses its lineups from the final scores, which puts it at the top of the Overall league. */
  isOverallLeader: boolean;
  script?: EntryScript;
}

export const OVERALL_LEADER_IDS = createRange(8001, 8150);
const FIRST_ENTRY_ID = 1001;
const LAST_ENTRY_ID = 8150;

const { odegaard, captain, absentStarter } = SAMPLE_PLAYER_IDS;

// The seeds put the Office League within a few points of the sample team.
const SCRIPTED_PROFILES: Record<number, Partial<EntryProfile>> = {
  [SAMPLE_ENTRY_IDS.sampleTeam]: {
    name: SAMPLE_TEAM_NAME,
    seed: 25,
    retainedPlayerIds: [1, 5, odegaard, 192, 472, captain, absentStarter],
    script: { captainId: captain },
  },
  [SAMPLE_ENTRY_IDS.transferCost]: {
    name: 'Minus Four Again',
    seed: 18,
    script: { paidTransferCount: 1 },
  },
  [SAMPLE_ENTRY_IDS.benchBoost]: { name: 'Bench Warmers', seed: 378, script: { chip: 'bboost' } },
  [SAMPLE_ENTRY_IDS.tripleCaptain]: {
    name: 'Triple Threat',
    seed: 38,
    retainedPlayerIds: [captain],
    script: { chip: '3xc', captainId: captain },
  },
  [SAMPLE_ENTRY_IDS.freeHit]: { name: 'One Week Wonders', seed: 6, script: { chip: 'freehit' } },
  [SAMPLE_ENTRY_IDS.absentCaptain]: {
    name: 'Vice Squad',
    seed: 545,
    retainedPlayerIds: [absentStarter],
    script: { captainId: absentStarter },
  },
  [SAMPLE_ENTRY_IDS.wildcard]: { name: 'Clean Slate FC', seed: 9, script: { chip: 'wildcard' } },
  [SAMPLE_ENTRY_IDS.longNames]: {
    name: 'Wolverhampton Wednesday Wanderers Reserves',
    firstName: 'Manager With A Very Long',
    lastName: 'Double-Barrelled Name 1008',
    seed: 49,
    script: {},
  },
  [SAMPLE_ENTRY_IDS.tiedWithSampleTeam]: { name: 'Level Pegging', seed: 1220, script: {} },
  [SAMPLE_ENTRY_IDS.lateJoiner]: { name: 'Fashionably Late', startGameweek: 2, script: {} },
  [SAMPLE_ENTRY_IDS.noLeagues]: { name: 'Lone Striker', script: {} },
  [SAMPLE_ENTRY_IDS.startsNextGameweek]: { name: 'January Signing', startGameweek: 22 },
};

const NEXT_SEASON_PROFILES: Record<number, Partial<EntryProfile>> = {
  [SAMPLE_ENTRY_IDS.sampleTeamNextSeason]: { name: SAMPLE_TEAM_NAME },
};

const NAME_PREFIXES = (
  'Riverside,Sunday,Parkside,Canal Street,Offside,Harbour,Top Bins,Back Post,Old Mill,Hilltop,' +
  'Near Post,Station Road,Low Block,False Nine,Southgate,Long Ball,Corner Flag,High Press,' +
  'Six Yard,Touchline,Extra Time,Westway,Nutmeg,Route One,Far Stand,Late Kickoff,Box to Box,' +
  'Half Volley,Crossbar'
).split(',');
const NAME_SUFFIXES =
  'Rovers United Athletic FC Wanderers Town Albion Dynamo Rangers City Casuals Legends Utd XI Olympic Stars Vale Academy Club'.split(
    ' ',
  );

export function hasEntry(id: number): boolean {
  return id >= FIRST_ENTRY_ID && id <= LAST_ENTRY_ID;
}

export function createEntryProfile(id: number, startYear: StartYear): EntryProfile {
  const prefix = getItem(NAME_PREFIXES, id % NAME_PREFIXES.length);
  const suffix = getItem(NAME_SUFFIXES, id % NAME_SUFFIXES.length);
  return {
    id,
    name: `${prefix} ${suffix}`,
    firstName: 'Manager',
    lastName: String(id),
    seed: 0,
    startGameweek: 1,
    retainedPlayerIds: [],
    isOverallLeader: OVERALL_LEADER_IDS.includes(id),
    ...(startYear === 2026 ? SCRIPTED_PROFILES : NEXT_SEASON_PROFILES)[id],
  };
}

export function getManagerName({ firstName, lastName }: EntryProfile): string {
  return `${firstName} ${lastName}`;
}
