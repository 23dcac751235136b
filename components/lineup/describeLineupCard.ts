import { describeFixtures } from '@/components/fixtures/describeFixtures';
import type { PitchCardProps } from '@/components/pitch/PitchCard';
import type { LineupEditor } from '@/hooks/lineup/useLineupEditor';
import { listClubFixtures, type ClubSchedule } from '@/lib/domain/fixtures/clubSchedule';
import { getClub } from '@/lib/domain/game/gameIndex';
import { listBenchIds } from '@/lib/domain/lineup/lineup';
import { getAvailability } from '@/lib/domain/players/availability';
import { formatAvailability } from '@/lib/format/availability';
import { POSITION_LABELS } from '@/lib/format/labels';
import type { GameIndex } from '@/types/game';
import type { Player } from '@/types/player';

function describeRole(
  { lineup, chip }: LineupEditor,
  playerId: number,
): { badge?: PitchCardProps['captainBadge']; spoken: string } {
  if (playerId === lineup.captainId)
    return chip === '3xc'
      ? { badge: 'TC', spoken: 'triple captain' }
      : { badge: 'C', spoken: 'captain' };
  if (playerId === lineup.viceId) return { badge: 'V', spoken: 'vice-captain' };
  const benchIndex = listBenchIds(lineup).indexOf(playerId);
  if (benchIndex < 0) return { spoken: 'starting' };
  return { spoken: benchIndex === 0 ? 'on the bench' : `substitute ${benchIndex}` };
}

/** @param schedule Undefined while the fixtures are loading. */
export function describeLineupCard(
  game: GameIndex,
  editor: LineupEditor,
  schedule: ClubSchedule | undefined,
  player: Player,
): PitchCardProps {
  const role = describeRole(editor, player.id);
  const fixtures =
    schedule &&
    describeFixtures(game, listClubFixtures(schedule, player.clubId, editor.state.gameweek));
  const isBlank = fixtures?.length === 0;

  return {
    id: player.id,
    name: player.name,
    clubShortName: getClub(game, player.clubId).shortName,
    isGoalkeeper: player.position === 'GK',
    detail: isBlank ? 'No match' : fixtures?.map(({ label }) => label).join(', '),
    plateTone: isBlank ? 'didNotPlay' : 'neutral',
    captainBadge: role.badge,
    availability: getAvailability(player),
    accessibilityLabel: [
      player.name,
      POSITION_LABELS[player.position].toLowerCase(),
      role.spoken,
      isBlank ? 'no match' : fixtures?.map(({ spokenLabel }) => spokenLabel).join(' and '),
      formatAvailability(player),
    ]
      .filter(Boolean)
      .join(', '),
  };
}
