import type { ChipName } from '@/types/game';
import type { Position } from '@/types/player';

export const CHIP_LABELS: Record<ChipName, string> = {
  wildcard: 'Wildcard',
  freehit: 'Free Hit',
  bboost: 'Bench Boost',
  '3xc': 'Triple Captain',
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
