import { createRange, sumBy } from './collections';
import { getSampleResponse } from './getSampleResponse';
import { SAMPLE_ENTRY_IDS, SAMPLE_LEAGUE_IDS } from './sampleIds';

const getStandings = (leagueId, page = 1, moment = 'live') =>
  getSampleResponse(`leagues-classic/${leagueId}/standings/?page_standings=${page}`, moment);
const findRow = (leagueId, entryId, moment) =>
  getStandings(leagueId, 1, moment).standings.results.find(({ entry }) => entry === entryId);
const getHistoryRows = (entryId, moment) =>
  getSampleResponse(`entry/${entryId}/history/`, moment).current;

describe('classic leagues', () => {
  it('pages by 50 rows', () => {
    const pages = [1, 2].map((page) => getStandings(SAMPLE_LEAGUE_IDS.twoPages, page).standings);
    expect(pages.map(({ has_next, results }) => [has_next, results.length])).toEqual([
      [true, 50],
      [false, 7],
    ]);
  });

  it('deducts a transfer cost from total but not from event_total', () => {
    const row = findRow(SAMPLE_LEAGUE_IDS.office, SAMPLE_ENTRY_IDS.transferCost);
    const previousTotal = getHistoryRows(SAMPLE_ENTRY_IDS.transferCost)[19].total_points;
    expect(row.total - row.event_total).toBe(previousTotal - 4);
  });

  it('breaks the Office League tie by transfers', () => {
    const first = findRow(SAMPLE_LEAGUE_IDS.office, SAMPLE_ENTRY_IDS.sampleTeam);
    const second = findRow(SAMPLE_LEAGUE_IDS.office, SAMPLE_ENTRY_IDS.tiedWithSampleTeam);
    expect(second).toMatchObject({ total: first.total, rank: first.rank + 1 });
  });

  it('counts from start_event', () => {
    const row = findRow(SAMPLE_LEAGUE_IDS.lateStart, SAMPLE_ENTRY_IDS.sampleTeam, 'confirmed');
    const history = getHistoryRows(SAMPLE_ENTRY_IDS.sampleTeam, 'confirmed');
    expect(row.total).toBe(history[20].total_points - history[13].total_points);
  });

  it("agrees with the entry's own league ranks", () => {
    const { leagues } = getSampleResponse(`entry/${SAMPLE_ENTRY_IDS.sampleTeam}/`);
    const row = createRange(1, 11)
      .flatMap((page) => getStandings(SAMPLE_LEAGUE_IDS.large, page).standings.results)
      .find(({ entry }) => entry === SAMPLE_ENTRY_IDS.sampleTeam);
    expect(leagues.classic.find(({ id }) => id === SAMPLE_LEAGUE_IDS.large)).toMatchObject({
      entry_rank: row.rank,
      entry_last_rank: row.last_rank,
      rank_count: 512,
    });
  });

  it('gives the leader of Overall an overall rank of 1', () => {
    const [leader] = getStandings(SAMPLE_LEAGUE_IDS.overall).standings.results;
    expect(getSampleResponse(`entry/${leader.entry}/`).summary_overall_rank).toBe(1);
  });

  it('lists the members in new_entries in preseason', () => {
    const body = getStandings(SAMPLE_LEAGUE_IDS.office, 1, 'preseason');
    expect(body).toMatchObject({ last_updated_data: null, standings: { results: [] } });
    expect(body.new_entries.results).toHaveLength(9);
  });
});

describe('the head-to-head league', () => {
  const leagueId = SAMPLE_LEAGUE_IDS.headToHead;
  const getMatches = (query) =>
    getSampleResponse(`leagues-h2h-matches/league/${leagueId}/?${query}`).results;

  it('pairs one member with the average score', () => {
    const entryIds = getMatches('event=21').flatMap((row) => [
      row.entry_1_entry,
      row.entry_2_entry,
    ]);
    expect(entryIds.sort()).toEqual([...createRange(1001, 1007), null]);
  });

  it('has standings equal to the sum of the confirmed matches', () => {
    const [row] = getSampleResponse(`leagues-h2h/${leagueId}/standings/`).standings.results;
    const matches = createRange(1, 4).flatMap((page) => getMatches(`page=${page}`));
    const sumSide = (side) =>
      sumBy(matches, (match) =>
        match[`${side}_entry`] === row.entry ? match[`${side}_total`] : 0,
      );
    expect(row).toMatchObject({
      matches_played: 20,
      total: sumSide('entry_1') + sumSide('entry_2'),
    });
  });
});
