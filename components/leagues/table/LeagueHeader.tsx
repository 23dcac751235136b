import type { ReactElement } from 'react';

import { navigateBack } from '@/components/shell/navigation';
import { IconButton } from '@/components/ui/IconButton';
import { TitleBar } from '@/components/ui/TitleBar';
import { useLeagueGameweekId } from '@/hooks/leagues/useLeaguePages';
import type { TeamSelection } from '@/hooks/leagues/useTeamSelection';
import { formatGameweekOverline } from '@/lib/format/labels';
import type { League } from '@/types/league';

interface LeagueHeaderProps {
  league: League;
  isLive: boolean;
  /** Null while no table is shown. */
  selection: TeamSelection | null;
}

export function LeagueHeader({ league, isLive, selection }: LeagueHeaderProps): ReactElement {
  const gameweekId = useLeagueGameweekId(league);
  return (
    <TitleBar
      overline={
        gameweekId === null
          ? `Starts in Gameweek ${league.firstGameweek}`
          : formatGameweekOverline(gameweekId, isLive)
      }
      isLive={isLive}
      title={league.name}
      onBack={navigateBack}
      right={
        selection && (
          <IconButton
            icon="scale-balanced"
            accessibilityLabel="Compare two teams"
            isSelected={selection.isSelecting}
            onPress={selection.toggleSelecting}
          />
        )
      }
    />
  );
}
