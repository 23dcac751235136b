import type { ChipName } from '@/types/game';
import type { Position } from '@/types/player';

export const CHIP_LABELS: Record<ChipName, string> = {
  wildcard: 'Wildcard',
  freehit: 'Free Hit',
  bboost: 'Bench Boost',
  '3xc': 'Triple Captain',
};

export const CHIP_ABBREVIATIONS: Record<ChipName, string> = {
  wildcard: 'WC',
  freehit: 'FH',
  bboost: 'BB',
  '3xc': 'TC',
};

export const POSITION_LABELS: Record<Position, string> = {
  GK: 'Goalkeeper',
  DEF: 'Defender',
  MID: 'Midfielder',
  FWD: 'Forward',
};

/** Capitals mean a home match. */
export function formatOpponent(opponentShortName: string, isHome: boolean): string {
  return isHome ? opponentShortName.toUpperCase() : opponentShortName.toLowerCase();
}

export const ESTIMATE_NOTICE = 'Estimated – awaiting confirmation';

export function formatGameweekOverline(gameweekId: number, isLive: boolean): string {
  return `Gameweek ${gameweekId}${isLive ? ' · Live' : ''}`;
}

/** "GW 22" or "GW 22–24". */
export function formatGameweekRange(gameweekIds: readonly number[]): string {
  return `GW ${[...new Set([gameweekIds[0], gameweekIds.at(-1)])].join('–')}`;
}
