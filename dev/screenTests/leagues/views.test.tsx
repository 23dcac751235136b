import { fireEvent, screen } from '@testing-library/react-native';

import { SAMPLE_LEAGUE_IDS } from '@/dev/sampleSeason/sampleIds';
import { mockViewLayout } from '@/dev/testing/mockViewLayout';
import { pressByLabel } from '@/dev/testing/press';
import { setUpFakeServer } from '@/dev/testing/setUpFakeServer';

import { getRowLabel, renderLeague } from './leagueScreens';

const getServer = setUpFakeServer();
beforeAll(mockViewLayout);

test('the summary shows the chance of being top after the gameweek', async () => {
  await renderLeague(getServer());

  expect(await screen.findByLabelText(/^Top after GW [<>]?\d+%$/)).toBeOnTheScreen();
});

test('"Threats" lists only players whose points lose the user ground', async () => {
  await renderLeague(getServer());

  await pressByLabel('Ownership');
  await pressByLabel('Threats');

  expect(screen.getAllByLabelText(/−\d\.\d\d for you per point/)).toHaveLength(
    screen.getAllByLabelText(/for you per point/).length,
  );
});

describe('What if', () => {
  async function addGoalForOkoro() {
    await renderLeague(getServer());
    await pressByLabel('What if');
    await pressByLabel('Add an event');
    fireEvent.changeText(await screen.findByLabelText('Search this league’s players'), ' OKORO');
    await pressByLabel('Okoro scores');
  }

  test('a goal adds its points and the appearance to an owner', async () => {
    await addGoalForOkoro();

    expect(getRowLabel('Northbank XI')).toContain('total 1,174, change +6');
  });

  test('removing the event restores the table', async () => {
    await addGoalForOkoro();

    await pressByLabel('Remove: Okoro scores');

    expect(getRowLabel('Northbank XI')).toContain('total 1,168, change 0');
  });

  test('an event does not affect the Table view', async () => {
    await addGoalForOkoro();

    await pressByLabel('Table');

    expect(getRowLabel('Northbank XI')).toContain('total 1,168');
  });
});

describe('head-to-head', () => {
  async function renderHeadToHead() {
    await renderLeague(getServer(), SAMPLE_LEAGUE_IDS.headToHead);
  }

  test('the match shows projected points and the chance to win', async () => {
    await renderHeadToHead();

    expect(await screen.findByText(/% to win$/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Northbank XI, 70 points/)).toBeOnTheScreen();
  });

  test('the table counts the match in play', async () => {
    await renderHeadToHead();

    expect(
      await screen.findByLabelText(/^Northbank XI, .*league points, Winning/),
    ).toBeOnTheScreen();
  });

  test('the average opponent has a live result', async () => {
    await renderHeadToHead();

    expect(await screen.findByLabelText(/^AVERAGE, .*(Winning|Drawing|Losing)/)).toBeOnTheScreen();
  });

  test('a confirmed gameweek is not counted twice', async () => {
    getServer().setMoment('confirmed');

    await renderHeadToHead();

    const counts = /won (\d+), drawn (\d+), lost (\d+)/.exec(getRowLabel('Northbank XI'))!.slice(1);
    expect(counts.reduce((sum, count) => sum + Number(count), 0)).toBe(21);
  });

  test('a match between two teams opens Team Compare', async () => {
    await renderHeadToHead();

    await pressByLabel('Matches');
    await pressByLabel(/Northbank XI 70, /);

    expect(await screen.findByText('Different picks')).toBeOnTheScreen();
  });
});
