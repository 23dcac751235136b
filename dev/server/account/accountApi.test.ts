import { getSampleResponse } from '@/dev/sampleSeason/getSampleResponse';

import { startFakeGameServer } from '../startFakeGameServer';

const MY_TEAM_PATH = 'my-team/1001/';
const DEADLINE_MS = Date.parse('2027-01-16T11:00:00Z');
const OWNED = { defender: 287, midfielder: 576 };
const UNOWNED = {
  defender: 360,
  arsenalDefender: 12,
  departedDefender: 365,
  premiumMidfielder: 506,
};
const { elements } = getSampleResponse('bootstrap-static/');

let server;
beforeAll(async () => {
  server = await startFakeGameServer();
});
afterEach(() => server.reset());
afterAll(() => server.close());

function sendRequest(path, body) {
  return fetch(server.apiBaseUrl + path, {
    method: body ? 'POST' : 'GET',
    body: body && JSON.stringify(body),
    headers: {
      'Content-Type': 'application/json',
      'X-API-Authorization': `Bearer ${server.createSession().access_token}`,
    },
  });
}

const fetchTeam = async () => (await sendRequest(MY_TEAM_PATH)).json();
const readErrorCode = async (response) => /"code":"(\w+)"/.exec(await response.text())?.[1];
const listChipStatuses = ({ chips }) =>
  Object.fromEntries(chips.map((chip) => [chip.name, chip.status_for_entry]));

async function postLineup({ chip = null, swap = [], changePick = (pick) => pick } = {}) {
  const picks = (await fetchTeam()).picks.map((pick) => {
    const position = swap.includes(pick.position)
      ? swap[0] + swap[1] - pick.position
      : pick.position;
    return changePick({ ...pick, position });
  });
  return sendRequest(MY_TEAM_PATH, { chip, picks });
}

async function postTransfers(moves, changes = {}) {
  const { picks } = await fetchTeam();
  const transfers = moves.map(([outId, inId]) => ({
    element_out: outId,
    element_in: inId,
    selling_price: picks.find(({ element }) => element === outId)?.selling_price ?? 0,
    purchase_price: elements[inId - 1].now_cost,
  }));
  return sendRequest('transfers/', { chip: null, entry: 1001, event: 22, transfers, ...changes });
}

const postValidTransfer = (changes) => postTransfers([[OWNED.defender, UNOWNED.defender]], changes);

function overrideElement(id, changes) {
  server.overrideResponse('bootstrap-static/', (body) => {
    Object.assign(body.elements[id - 1], changes);
    return body;
  });
}

describe('GET my-team/', () => {
  it('returns 403 without a token', async () => {
    expect((await fetch(server.apiBaseUrl + MY_TEAM_PATH)).status).toBe(403);
  });

  it('returns 403 for another entry', async () => {
    expect((await sendRequest('my-team/1002/')).status).toBe(403);
  });

  it('returns the bank and the free transfers', async () => {
    expect((await fetchTeam()).transfers).toMatchObject({
      status: 'cost',
      limit: 1,
      made: 0,
      bank: 5,
    });
  });

  it('keeps half of a price rise, rounded down', async () => {
    const pick = (await fetchTeam()).picks.find(({ element }) => element === 520);
    expect([pick.purchase_price, elements[519].now_cost, pick.selling_price]).toEqual([
      130, 135, 132,
    ]);
  });

  it('has unlimited transfers and only team chips in preseason', async () => {
    server.setMoment('preseason');
    const team = await fetchTeam();
    expect(team.transfers).toMatchObject({ status: 'unlimited', limit: null });
    expect(listChipStatuses(team)).toEqual({ bboost: 'available', '3xc': 'available' });
  });
});

describe('POST my-team/', () => {
  it('saves the bench order with 202', async () => {
    expect((await postLineup({ swap: [13, 15] })).status).toBe(202);
    expect((await fetchTeam()).picks[12].element).toBe(145);
  });

  it.each([
    ['picks_formation_invalid', { swap: [4, 13] }],
    ['picks_order_invalid', { swap: [2, 9] }],
    [
      'picks_captain_invalid',
      { changePick: (pick) => ({ ...pick, is_captain: pick.position === 15 }) },
    ],
    ['picks_squad_mismatch', { changePick: (pick) => ({ ...pick, element: 1 }) }],
    ['invalid', { chip: 'wildcard' }],
  ])('rejects with %s', async (expectedCode, options) => {
    expect(await readErrorCode(await postLineup(options))).toBe(expectedCode);
  });

  it('allows one chip per gameweek', async () => {
    await postLineup({ chip: 'bboost' });
    expect(await readErrorCode(await postTransfers([], { chip: 'wildcard' }))).toBe(
      'chip_unavailable',
    );
  });

  it('cancels a team chip on null', async () => {
    await postLineup({ chip: '3xc' });
    expect(listChipStatuses(await fetchTeam())['3xc']).toBe('active');
    await postLineup();
    expect(listChipStatuses(await fetchTeam())['3xc']).toBe('available');
  });

  it('keeps a wildcard on null', async () => {
    await postTransfers([], { chip: 'wildcard' });
    await postLineup();
    expect(listChipStatuses(await fetchTeam()).wildcard).toBe('active');
  });

  it('accepts a late lineup', async () => {
    server.setNowMs(DEADLINE_MS);
    expect((await postLineup()).status).toBe(202);
  });

  it('accepts four players of one club', async () => {
    overrideElement(OWNED.midfielder, { team: 1 });
    expect((await postLineup()).status).toBe(202);
  });
});

describe('POST transfers/', () => {
  it('returns an empty 200', async () => {
    const response = await postValidTransfer();
    expect([response.status, await response.text()]).toEqual([200, '']);
  });

  it('updates the squad, the bank and the count', async () => {
    await postValidTransfer();
    const { picks, transfers } = await fetchTeam();
    expect(picks[2].element).toBe(UNOWNED.defender);
    expect(transfers).toMatchObject({
      made: 1,
      bank: 5 + 47 - elements[UNOWNED.defender - 1].now_cost,
    });
  });

  it('removes the limit under a wildcard', async () => {
    await postValidTransfer({ chip: 'wildcard' });
    expect((await fetchTeam()).transfers).toMatchObject({ status: 'unlimited', limit: null });
  });

  it.each([
    ['transfer_element_type_mismatch', OWNED.midfielder, UNOWNED.defender],
    ['transfer_element_out_not_pick', UNOWNED.arsenalDefender, UNOWNED.defender],
    ['transfer_element_in_is_pick', OWNED.defender, 145],
    ['transfer_element_in_unavailable', OWNED.defender, UNOWNED.departedDefender],
    ['transfer_insufficient_balance', OWNED.midfielder, UNOWNED.premiumMidfielder],
    ['transfer_team_limit_reached', OWNED.defender, UNOWNED.arsenalDefender],
  ])('rejects with %s', async (expectedCode, outId, inId) => {
    expect(await readErrorCode(await postTransfers([[outId, inId]]))).toBe(expectedCode);
  });

  it('rejects a changed price', async () => {
    overrideElement(UNOWNED.defender, { now_cost: elements[UNOWNED.defender - 1].now_cost + 1 });
    expect(await readErrorCode(await postValidTransfer())).toBe(
      'transfer_element_in_price_mismatch',
    );
  });

  it('rejects a transfer that leaves four players of one club', async () => {
    overrideElement(OWNED.midfielder, { team: 1 });
    expect(await readErrorCode(await postValidTransfer())).toBe('transfer_team_limit_reached');
  });

  it('rejects the 21st transfer', async () => {
    server.updateManagedTeam({ madeTransferCount: 20 });
    expect(await readErrorCode(await postValidTransfer())).toBe('transfer_cap_exceeded');
  });

  it('rejects a transfer after the deadline', async () => {
    server.setNowMs(DEADLINE_MS);
    expect(await readErrorCode(await postValidTransfer())).toBe('transfer_deadline_passed');
  });

  it('applies nothing when one row is invalid', async () => {
    await postTransfers([
      [OWNED.defender, UNOWNED.defender],
      [OWNED.midfielder, UNOWNED.arsenalDefender],
    ]);
    expect((await fetchTeam()).transfers.made).toBe(0);
  });

  it.each([
    ['appliedThenDropped', 1],
    ['appliedThenServerError', 1],
    ['dropped', 0],
    ['serverError', 0],
  ])('after the %s fault has made=%i', async (kind, expectedCount) => {
    server.setFault({ kind, method: 'POST' });
    await Promise.allSettled([postValidTransfer()]);
    expect((await fetchTeam()).transfers.made).toBe(expectedCount);
  });
});
