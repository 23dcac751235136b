import { createTransferPlan } from '@/dev/testing/plans';
import { createFollowedTeam } from '@/dev/testing/storedData';

import {
  deletePlan,
  findActivePlan,
  findUndoRecord,
  listExpiredPlans,
  MAX_UNDO_COUNT,
  savePlan,
  savePlanWithoutUndo,
  undoLastChange,
} from './planCollection';

const team = createFollowedTeam(1001);
const planA = createTransferPlan();
const planB = createTransferPlan({ id: 'plan-b', name: 'Plan B', createdAtMs: 1 });
const collection = { plans: [planA], selections: [], undoRecords: [] };

test('a saved plan becomes the active one', () => {
  expect(findActivePlan(savePlan(collection, planB), team)).toBe(planB);
});

test('deleting the active plan activates the oldest', () => {
  expect(findActivePlan(deletePlan(savePlan(collection, planB), planB), team)).toBe(planA);
});

test('undo restores and activates a deleted plan', () => {
  const afterDeletion = deletePlan(savePlan(collection, planB), planB);

  expect(findActivePlan(undoLastChange(afterDeletion, team), team)).toBe(planB);
});

test("undo skips another team's later change", () => {
  const otherPlan = createTransferPlan({ id: 'other', teamId: '2026-1002' });
  const changed = savePlan(savePlan(collection, planB), otherPlan);

  expect(undoLastChange(changed, team).plans).toEqual([planA, otherPlan]);
});

test('the undo history is bounded', () => {
  const changes = Array(MAX_UNDO_COUNT + 1).fill(planA);
  const changed = changes.reduce((current, plan) => savePlan(current, plan), collection);

  expect(changed.undoRecords).toHaveLength(MAX_UNDO_COUNT);
});

test('a submission cannot be undone', () => {
  const submitted = savePlanWithoutUndo(savePlan(collection, planA), planA);

  expect(findUndoRecord(submitted, team)).toBeNull();
});

describe('in a new season', () => {
  const renewedTeam = { ...team, season: 2027, entryId: 2001 };

  test('an old plan is never active', () => {
    expect(findActivePlan(savePlan(collection, planA), renewedTeam)).toBeNull();
  });

  test('an old change cannot be undone', () => {
    expect(findUndoRecord(savePlan(collection, planA), renewedTeam)).toBeNull();
  });

  test('an old plan is listed as expired', () => {
    expect(listExpiredPlans(collection.plans, renewedTeam)).toEqual([planA]);
  });
});
