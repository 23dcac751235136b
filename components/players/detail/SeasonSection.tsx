import type { ReactElement } from 'react';

import { formatStatValue, STAT_DESCRIPTIONS } from '@/components/players/statDescriptions';
import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useGame } from '@/hooks/useGame';
import { getStatValue, SEASON_STAT_IDS } from '@/lib/domain/players/playerStats';
import type { Player } from '@/types/player';

import { DetailLine } from './DetailLine';

export function SeasonSection({ player }: { player: Player }): ReactElement {
  const { currentGameweek } = useGame();
  return (
    <>
      <SectionHeader label={currentGameweek ? 'This season' : 'Last season'} />
      <Card>
        {SEASON_STAT_IDS.map((statId) => (
          <DetailLine
            key={statId}
            label={STAT_DESCRIPTIONS[statId].name}
            value={formatStatValue(statId, getStatValue(statId, player, undefined))}
          />
        ))}
      </Card>
    </>
  );
}
