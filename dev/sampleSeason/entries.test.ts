import { createRange, sumBy } from './collections';
import { getSampleResponse } from './getSampleResponse';
import { SAMPLE_ENTRY_IDS, SAMPLE_PLAYER_IDS } from './sampleIds';

const ENTRY_IDS = [...createRange(1001, 1011), ...createRange(1101, 1120)];

const getPicks = (entryId, moment, gameweek = 21) =>
  getSampleResponse(`entry/${entryId}/event/${gameweek}/picks/`, moment);
const getHistory = (entryId) => getSampleResponse(`entry/${entryId}/history/`, 'confirmed');
const listElementIds = ({ picks }) => picks.map(({ element }) => element).sort();

describe('every entry', () => {
  it('scores the sum of multiplier times points once confirmed', () => {
    const { elements } = getSampleResponse('event/21/live/', 'confirmed');
    for (const entryId of ENTRY_IDS) {
      const { picks, entry_history } = getPicks(entryId, 'confirmed');
      expect(entry_history.points).toBe(
        sumBy(picks, (pick) => pick.multiplier * elements[pick.element - 1].stats.total_points),
      );
    }
  });

  it('has a total that is net of transfer costs', () => {
    for (const entryId of ENTRY_IDS) {
      const { current } = getHistory(entryId);
      expect(current.at(-1).total_points).toBe(
        sumBy(current, (row) => row.points - row.event_transfers_cost),
      );
    }
  });

  it('never has a negative bank', () => {
    const banks = ENTRY_IDS.flatMap((id) => getHistory(id).current.map(({ bank }) => bank));
    expect(Math.min(...banks)).toBeGreaterThanOrEqual(0);
  });

  it('has a legal squad', () => {
    const { elements } = getSampleResponse('bootstrap-static/');
    for (const entryId of ENTRY_IDS) {
      const squad = listElementIds(getPicks(entryId, 'live')).map((id) => elements[id - 1]);
      const clubCounts = squad.map(({ team }) => squad.filter((row) => row.team === team).length);
      expect(new Set(squad).size).toBe(15);
      expect(
        squad
          .map((row) => row.element_type)
          .sort()
          .join(''),
      ).toBe('112222233333444');
      expect(Math.max(...clubCounts)).toBeLessThanOrEqual(3);
    }
  });
});

describe('the sample team', () => {
  const { sampleTeam } = SAMPLE_ENTRY_IDS;

  it('has the documented figures', () => {
    expect(getSampleResponse(`entry/${sampleTeam}/`)).toMatchObject({
      name: 'Northbank XI',
      summary_event_points: 63,
      summary_overall_points: 1161,
      summary_overall_rank: 778279,
      last_deadline_bank: 5,
    });
  });

  it('has a history row that lags during the gameweek', () => {
    expect(getPicks(sampleTeam, 'live').entry_history).toMatchObject({
      points: 0,
      rank: null,
      total_points: getPicks(sampleTeam, 'live', 20).entry_history.total_points,
    });
  });

  it('has automatic_subs only after confirmation', () => {
    expect(getPicks(sampleTeam, 'ended').automatic_subs).toEqual([]);
    expect(getPicks(sampleTeam, 'confirmed').automatic_subs).toMatchObject([
      { element_in: 404, element_out: SAMPLE_PLAYER_IDS.absentStarter },
    ]);
  });

  it('has transfers that explain the change of squad and bank', () => {
    const [before, after] = [20, 21].map((gameweek) => getPicks(sampleTeam, 'live', gameweek));
    const transfers = getSampleResponse(`entry/${sampleTeam}/transfers/`).filter(
      ({ event }) => event === 21,
    );
    const expectedIds = listElementIds(before).map(
      (id) => transfers.find((row) => row.element_out === id)?.element_in ?? id,
    );
    expect(listElementIds(after)).toEqual(expectedIds.sort());
    expect(after.entry_history.bank - before.entry_history.bank).toBe(
      sumBy(transfers, (row) => row.element_out_cost - row.element_in_cost),
    );
  });

  it('has no picks before the deadline', () => {
    expect(getPicks(sampleTeam, 'beforeDeadline')).toBeUndefined();
  });

  it('has null summaries in preseason', () => {
    expect(getSampleResponse(`entry/${sampleTeam}/`, 'preseason')).toMatchObject({
      current_event: null,
      entered_events: [],
      summary_overall_rank: null,
    });
  });
});

describe('scripted entries', () => {
  it.each([
    ['benchBoost', 'bboost'],
    ['tripleCaptain', '3xc'],
    ['freeHit', 'freehit'],
    ['wildcard', 'wildcard'],
  ])('%s plays %s', (key, expectedChip) => {
    expect(getPicks(SAMPLE_ENTRY_IDS[key], 'live').active_chip).toBe(expectedChip);
  });

  it('transferCost pays 4 points', () => {
    expect(getPicks(SAMPLE_ENTRY_IDS.transferCost, 'live').entry_history.event_transfers_cost).toBe(
      4,
    );
  });

  it('benchBoost lists a substitution and still scores all 15', () => {
    const { automatic_subs, picks } = getPicks(SAMPLE_ENTRY_IDS.benchBoost, 'confirmed');
    expect(automatic_subs).toHaveLength(1);
    expect(picks.every(({ multiplier }) => multiplier > 0)).toBe(true);
  });

  it('absentCaptain keeps is_captain on the bench and doubles the vice-captain', () => {
    const { picks } = getPicks(SAMPLE_ENTRY_IDS.absentCaptain, 'confirmed');
    expect(picks.slice(11).find((pick) => pick.is_captain).multiplier).toBe(0);
    expect(picks.find((pick) => pick.is_vice_captain).multiplier).toBe(2);
  });

  it('lateJoiner has no picks for gameweek 1', () => {
    expect(getPicks(SAMPLE_ENTRY_IDS.lateJoiner, 'live', 1)).toBeUndefined();
    expect(getHistory(SAMPLE_ENTRY_IDS.lateJoiner).current[0].event).toBe(2);
  });

  it('noLeagues is in no league', () => {
    const { leagues } = getSampleResponse(`entry/${SAMPLE_ENTRY_IDS.noLeagues}/`);
    expect(leagues).toMatchObject({ classic: [], h2h: [] });
  });

  it('startsNextGameweek exists without picks', () => {
    const entryId = SAMPLE_ENTRY_IDS.startsNextGameweek;
    expect(getSampleResponse(`entry/${entryId}/`).started_event).toBe(22);
    expect(getPicks(entryId, 'live')).toBeUndefined();
  });
});
