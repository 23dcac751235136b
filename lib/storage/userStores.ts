import type { KeyValueStorage } from '@/services/services';

import { appearanceStoreDefinition, type AppearanceState } from './stores/appearanceStore';
import { lineupDraftStoreDefinition, type LineupDraftState } from './stores/lineupDraftStore';
import { notificationStoreDefinition, type NotificationState } from './stores/notificationStore';
import { planStoreDefinition, type PlanState } from './stores/planStore';
import { statsStoreDefinition, type StatsState } from './stores/statsStore';
import { submissionStoreDefinition, type SubmissionState } from './stores/submissionStore';
import { teamStoreDefinition, type TeamState } from './stores/teamStore';
import type { UserDataWriter } from './userDataWriter';
import { createUserStore, type UserStore } from './userStore';

export interface UserStates {
  teams: TeamState;
  appearance: AppearanceState;
  stats: StatsState;
  plans: PlanState;
  lineupDrafts: LineupDraftState;
  submissions: SubmissionState;
  notifications: NotificationState;
}

export type UserStores = { [Name in keyof UserStates]: UserStore<UserStates[Name]> };

export function createUserStores(storage: KeyValueStorage, writer: UserDataWriter): UserStores {
  return {
    teams: createUserStore(teamStoreDefinition, storage, writer),
    appearance: createUserStore(appearanceStoreDefinition, storage, writer),
    stats: createUserStore(statsStoreDefinition, storage, writer),
    plans: createUserStore(planStoreDefinition, storage, writer),
    lineupDrafts: createUserStore(lineupDraftStoreDefinition, storage, writer),
    submissions: createUserStore(submissionStoreDefinition, storage, writer),
    notifications: createUserStore(notificationStoreDefinition, storage, writer),
  };
}
