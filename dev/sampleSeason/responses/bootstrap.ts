import { CHIP_WINDOWS } from '../chips';
import { CLUBS, getDifficulty, type Club } from '../clubs';
import { TOTAL_ENTRY_COUNT } from '../overallRanks';
import { CLUB_ROSTER, POSITION_RULES, POSITIONS, type Position } from '../players';
import { EMPTY_STATS, SCORING } from '../playerStats';
import { GAMEWEEK_COUNT } from '../schedule';
import type { Snapshot } from '../snapshot';
import { formatPreciseTimestamp, MINUTE_MS } from '../time';
import { formatElements } from './elements';
import { formatEvents } from './events';
import { formatStats } from './formatStats';
import { GAME_SETTINGS, NO_OVERRIDES } from './gameSettings';
import { listPriceDeadlines } from './market';

const POSITION_NAMES = { GKP: 'Goalkeeper', DEF: 'Defender', MID: 'Midfielder', FWD: 'Forward' };

function formatTeam(club: Club): object {
  return {
    id: club.id,
    code: club.id,
    pulse_id: club.id,
    name: club.name,
    short_name: club.shortName,
    link_url: '',
    position: 0,
    played: 0,
    win: 0,
    draw: 0,
    loss: 0,
    points: 0,
    form: null,
    team_division: null,
    unavailable: false,
    strength: null,
    strength_overall_home: Math.max(2, getDifficulty(club, false)),
    strength_overall_away: getDifficulty(club, true),
    strength_attack_home: 0,
    strength_attack_away: 0,
    strength_defence_home: 0,
    strength_defence_away: 0,
  };
}

function formatElementType(position: Position): object {
  const rules = POSITION_RULES[position];
  return {
    id: rules.elementType,
    singular_name: POSITION_NAMES[position],
    singular_name_short: position,
    plural_name: `${POSITION_NAMES[position]}s`,
    plural_name_short: position,
    squad_select: rules.squadCount,
    squad_min_select: null,
    squad_max_select: null,
    squad_min_play: rules.minStarterCount,
    squad_max_play: rules.maxStarterCount,
    ui_shirt_specific: position === 'GKP',
    sub_positions_locked: position === 'GKP' ? [12] : [],
    element_count: CLUB_ROSTER[position].playerCount * CLUBS.length,
  };
}

export function createBootstrapResponse(snapshot: Snapshot): object {
  return {
    chips: CHIP_WINDOWS.map((chip) => ({ ...chip, overrides: NO_OVERRIDES })),
    contests: [],
    events: formatEvents(snapshot),
    game_settings: GAME_SETTINGS,
    game_config: {
      rules: GAME_SETTINGS,
      scoring: SCORING,
      settings: {
        entry_per_event: false,
        price_change_deadlines: listPriceDeadlines(snapshot),
        timezone: 'UTC',
      },
      status: { price_change_last_updated: formatPreciseTimestamp(snapshot.nowMs - 5 * MINUTE_MS) },
    },
    phases: [
      { id: 1, name: 'Overall', start_event: 1, stop_event: GAMEWEEK_COUNT, highest_score: null },
    ],
    teams: CLUBS.map(formatTeam),
    total_players: TOTAL_ENTRY_COUNT,
    element_stats: Object.keys(formatStats(EMPTY_STATS))
      .filter((name) => name !== 'total_points')
      .map((name) => ({ label: name.replaceAll('_', ' '), name })),
    element_types: POSITIONS.map(formatElementType),
    elements: formatElements(snapshot),
  };
}
