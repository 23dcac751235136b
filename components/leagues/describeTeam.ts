import { getPlayerName } from '@/lib/domain/game/gameIndex';
import { CHIP_LABELS } from '@/lib/format/labels';
import type { GameIndex } from '@/types/game';
import type { PicksState } from '@/types/leagueTable';
import type { GameweekScore, PlayStatus } from '@/types/score';

export const PLAY_STATUS_LABELS: Record<PlayStatus, string> = {
  notStarted: 'To play',
  playing: 'Playing',
  finished: 'Finished',
  didNotPlay: 'Did not play',
};

/** The player whose points are multiplied; null when captain and vice-captain did not play. */
export function getCaptainName(game: GameIndex, score: GameweekScore): string | null {
  return score.effectiveCaptainId === null ? null : getPlayerName(game, score.effectiveCaptainId);
}

export function describeCaptain(game: GameIndex, score: GameweekScore): string {
  const captainName = getCaptainName(game, score);
  return captainName === null ? 'No captain' : `Captain ${captainName}`;
}

export function describeProgress({ toPlayCount, playingCount }: GameweekScore): string {
  if (toPlayCount > 0) return `${toPlayCount} to play`;
  return playingCount > 0 ? `${playingCount} playing` : 'All played';
}

/** The spoken form of a row's chip and transfer cost tags. */
export function describeTags({ activeChip, transferPointsCost }: GameweekScore): string[] {
  return [
    ...(activeChip === null ? [] : [CHIP_LABELS[activeChip]]),
    ...(transferPointsCost > 0 ? [`transfer cost ${transferPointsCost}`] : []),
  ];
}

/** Why a row has its official figures. */
export function describeNotLive(picks: PicksState | undefined): string {
  if (picks === 'loading') return 'Not live yet';
  if (picks === 'missing') return 'Not live · No lineup';
  return picks === 'failed' ? 'Not live · Couldn’t load' : 'Not live';
}
