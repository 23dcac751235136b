import { createRange, getItem, sortDescending } from '../collections';
import { OVERALL_LEADER_IDS } from '../entryProfiles';
import { getAveragePoints, TOTAL_ENTRY_COUNT } from '../overallRanks';
import { GAMEWEEK_COUNT, getDeadlineMs } from '../schedule';
import type { Snapshot } from '../snapshot';
import { formatTimestamp } from '../time';
import { NO_OVERRIDES } from './gameSettings';

const FUTURE_RESULTS = {
  average_entry_score: 0,
  highest_score: null,
  highest_scoring_entry: null,
  ranked_count: 0,
  chip_plays: [],
  most_selected: null,
  most_transferred_in: null,
  most_captained: null,
  most_vice_captained: null,
  top_element: null,
  top_element_info: null,
  transfers_made: 0,
};

function formatResults(snapshot: Snapshot, gameweek: number): object {
  const mostOwned = sortDescending(snapshot.season.players, (player) => player.ownershipPercent);
  const [topScore] = sortDescending([...snapshot.getScores(gameweek)], ([, points]) => points);
  const averagePoints = getAveragePoints(snapshot, gameweek);
  return {
    average_entry_score: averagePoints,
    highest_score: Math.round(2.6 * averagePoints),
    highest_scoring_entry: getItem(OVERALL_LEADER_IDS, gameweek),
    ranked_count: TOTAL_ENTRY_COUNT,
    chip_plays: ['bboost', 'freehit', 'wildcard', '3xc'].map((name, index) => ({
      chip_name: name,
      num_played: 140_000 + 31_000 * index + 4_100 * gameweek,
    })),
    most_selected: getItem(mostOwned, 0).id,
    most_captained: getItem(mostOwned, 0).id,
    most_vice_captained: getItem(mostOwned, 1).id,
    most_transferred_in: getItem(mostOwned, gameweek).id,
    top_element: topScore?.[0].id ?? null,
    top_element_info: topScore ? { id: topScore[0].id, points: topScore[1] } : null,
    transfers_made: gameweek === 1 ? 0 : 8_400_000 + 53_000 * gameweek,
  };
}

export function formatEvents(snapshot: Snapshot): object[] {
  const { currentGameweek, season } = snapshot;
  return createRange(1, GAMEWEEK_COUNT).map((id) => {
    const deadlineMs = getDeadlineMs(season.firstSaturdayMs, id);
    const isFuture = id > currentGameweek;
    return {
      id,
      name: `Gameweek ${id}`,
      deadline_time: formatTimestamp(deadlineMs),
      deadline_time_epoch: deadlineMs / 1000,
      deadline_time_game_offset: 0,
      release_time: null,
      released: true,
      finished: snapshot.isConfirmed(id),
      data_checked: snapshot.isConfirmed(id),
      is_previous: id === currentGameweek - 1,
      is_current: id === currentGameweek,
      is_next: id === currentGameweek + 1,
      can_enter: isFuture,
      can_manage: isFuture,
      cup_leagues_created: !isFuture,
      h2h_ko_matches_created: !isFuture,
      overrides: NO_OVERRIDES,
      ...(isFuture ? FUTURE_RESULTS : formatResults(snapshot, id)),
    };
  });
}
