import fc from 'fast-check';

import { SQUAD_POSITION_COUNTS } from '@/dev/testing/formationRules';
import { createSquadState, createTransferPlan } from '@/dev/testing/plans';
import { createGame, createPlayer, createSquadPlayers } from '@/dev/testing/records';
import { createFollowedTeam } from '@/dev/testing/storedData';
import { isClubFull } from '@/lib/domain/squad/clubLimit';
import { countPositions } from '@/lib/domain/squad/formation';
import { hasPlayer } from '@/lib/domain/squad/squadState';
import { CHIP_NAMES } from '@/types/game';
import { POSITIONS } from '@/types/player';

import { listCandidates } from './candidates';
import { evaluatePlan } from './evaluatePlan';
import { findActivePlan, MAX_UNDO_COUNT, savePlan, undoLastChange } from './planCollection';
import { cancelMove, createMove, getStep, setMove, setStep } from './planEdits';
import { listSquadPlayers } from './planOutlook';
import { findStepProblem } from './planProblems';

const PARAMETERS = { seed: 20262027, numRuns: 300 };

// Few players and clubs, so that edits often collide.
const game = createGame(
  {
    players: [
      ...createSquadPlayers().map((player) => ({
        ...player,
        clubId: (player.id % 6) + 1,
        priceTenths: 44 + player.id,
      })),
      ...Array.from({ length: 12 }, (_, index) =>
        createPlayer({
          id: 101 + index,
          clubId: (index % 7) + 1,
          position: POSITIONS[index % 4],
          priceTenths: 43 + 2 * index,
        }),
      ),
    ],
  },
  17,
);
const state = createSquadState(game, { bankTenths: 15 });
const team = createFollowedTeam(1001);
const INITIAL_COLLECTION = { plans: [createTransferPlan()], selections: [], undoRecords: [] };

const editsArbitrary = fc.array(
  fc.record({
    kind: fc.constantFrom('replace', 'replace', 'replace', 'remove', 'cancel', 'chip', 'undo'),
    stepIndex: fc.nat(4),
    outIndex: fc.nat(14),
    optionIndex: fc.nat(99),
  }),
  { maxLength: MAX_UNDO_COUNT, size: 'max' },
);

function selectItem(items, index) {
  return items[index % items.length];
}

/** Makes one edit of those that the screen offers. */
function editStep(step, evaluation, { kind, outIndex, optionIndex }) {
  if (kind === 'chip') return { ...step, chip: selectItem([null, ...CHIP_NAMES], optionIndex) };
  if (kind === 'cancel') return cancelMove(step, selectItem(step.moves, optionIndex)?.outId);

  const outPlayer = listSquadPlayers(game, evaluation)[outIndex];
  const candidates = listCandidates(game, evaluation, outPlayer.position).filter(
    ({ clubId }) => !isClubFull(evaluation.clubCounts, clubId),
  );
  const inId = kind === 'replace' ? (selectItem(candidates, optionIndex)?.id ?? null) : null;
  return setMove(evaluation.openingState, step, createMove(game, outPlayer.id, inId));
}

function applyEdit(collection, edit) {
  if (edit.kind === 'undo') return undoLastChange(collection, team);
  const plan = findActivePlan(collection, team);
  const evaluation = evaluatePlan(game, state, plan.steps)[edit.stepIndex];
  const step = editStep(getStep(plan.steps, evaluation.gameweek), evaluation, edit);
  return savePlan(collection, { ...plan, steps: setStep(plan.steps, step) });
}

function assertForEveryStep(assertStep) {
  fc.assert(
    fc.property(editsArbitrary, (edits) => {
      const { steps } = findActivePlan(edits.reduce(applyEdit, INITIAL_COLLECTION), team);
      const evaluations = evaluatePlan(game, state, steps);
      evaluations.forEach((step, index) => assertStep(step, evaluations[index + 1]));
    }),
    PARAMETERS,
  );
}

function sumSquadValue({ members, bankTenths }) {
  return members.reduce((sum, { sellPriceTenths }) => sum + sellPriceTenths, bankTenths);
}

describe('after any sequence of edits and undos', () => {
  test('every squad has 15 different players', () => {
    assertForEveryStep(({ squad }) => {
      expect(new Set(squad.members.map(({ playerId }) => playerId)).size).toBe(15);
    });
  });

  test('every squad has 2 GK, 5 DEF, 5 MID and 3 FWD', () => {
    assertForEveryStep((step) => {
      const positions = listSquadPlayers(game, step).map(({ position }) => position);
      expect(countPositions(positions)).toEqual(SQUAD_POSITION_COUNTS);
    });
  });

  test('no money is created or lost', () => {
    assertForEveryStep(({ squad }) => {
      expect(sumSquadValue(squad)).toBe(sumSquadValue(state));
    });
  });

  test('the budget is the bank plus the sales less the purchases', () => {
    assertForEveryStep(({ budgetTenths, moves, openingState }) => {
      const expectedTenths = moves
        .filter(({ error }) => error === null)
        .reduce(
          (sum, move) => sum + move.sellPriceTenths - (move.purchasePriceTenths ?? 0),
          openingState.bankTenths,
        );
      expect(budgetTenths).toBe(expectedTenths);
    });
  });

  test('only players who change hands count as transfers', () => {
    assertForEveryStep(({ squad, openingState, transferCount }) => {
      const newMembers = squad.members.filter(({ playerId }) => !hasPlayer(openingState, playerId));
      expect(transferCount).toBe(newMembers.length);
    });
  });

  test('a gameweek that breaks the budget or the club limit has a problem', () => {
    assertForEveryStep((step) => {
      const isOverLimit = step.transferCount > 0 && step.clubCounts[0].playerCount > 3;
      if (step.budgetTenths < 0 || isOverLimit) expect(findStepProblem(step)).not.toBeNull();
    });
  });

  test('each gameweek starts with the squad that the previous one keeps', () => {
    assertForEveryStep((step, nextStep) => {
      const { members } = step.chip === 'freehit' ? step.openingState : step.squad;
      if (nextStep) expect(nextStep.openingState.members).toEqual(members);
    });
  });

  test('undoing everything restores the empty plan', () => {
    fc.assert(
      fc.property(editsArbitrary, (edits) => {
        const undos = edits.map(() => ({ kind: 'undo' }));
        const collection = [...edits, ...undos].reduce(applyEdit, INITIAL_COLLECTION);
        expect(collection.plans).toEqual(INITIAL_COLLECTION.plans);
      }),
      PARAMETERS,
    );
  });
});
