import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PriceCard } from '@/components/prices/PriceCard';
import { ConnectionNotice } from '@/components/shell/ConnectionNotice';
import { navigateBack } from '@/components/shell/navigation';
import { PlayerShirt } from '@/components/shell/PlayerShirt';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenShell } from '@/components/ui/ScreenShell';
import { Stat } from '@/components/ui/Stat';
import { StatRow } from '@/components/ui/StatRow';
import { TitleBar } from '@/components/ui/TitleBar';
import { SIZES } from '@/constants/tokens';
import { useDataStatus } from '@/hooks/useDataStatus';
import { useGame } from '@/hooks/useGame';
import { useScoreIndex } from '@/hooks/useScoreIndex';
import { getClub } from '@/lib/domain/game/gameIndex';
import { findNextGameweek } from '@/lib/domain/game/gameweeks';
import { POSITION_LABELS } from '@/lib/format/labels';
import { formatDecimal, formatInteger, formatPrice } from '@/lib/format/numbers';
import type { Player } from '@/types/player';

import { ExpectedPointsSection } from './ExpectedPointsSection';
import { FixturesSection } from './FixturesSection';
import { GameweekSection } from './GameweekSection';
import { HistorySection } from './HistorySection';
import { NewsNotice } from './NewsNotice';
import { PlayerActions } from './PlayerActions';
import { SeasonSection } from './SeasonSection';
import { SetPiecesSection } from './SetPiecesSection';

export function PlayerDetailScreen(): ReactElement {
  const { playerId } = useLocalSearchParams<{ playerId: string }>();
  const player = useGame().playersById.get(Number(playerId));
  if (player) return <PlayerDetail key={player.id} player={player} />;
  return (
    <ScreenShell header={<TitleBar title="Player" onBack={navigateBack} />}>
      <EmptyState
        icon="user-slash"
        tone="neutral"
        title="Player not found"
        message="This player isn’t in this season’s game."
        action={{ label: 'Go back', onPress: navigateBack }}
      />
    </ScreenShell>
  );
}

function PlayerDetail({ player }: { player: Player }): ReactElement {
  const game = useGame();
  const gameweekId = game.currentGameweek?.id ?? null;
  const status = useDataStatus(useScoreIndex(gameweekId).results);
  const header = (
    <TitleBar
      overline={`${getClub(game, player.clubId).name} · ${POSITION_LABELS[player.position]}`}
      title={player.fullName}
      onBack={navigateBack}
      right={<PlayerShirt player={player} size={SIZES.shirtLarge} />}
    />
  );

  return (
    <ScreenShell
      header={header}
      footer={<PlayerActions player={player} />}
      onRefresh={status.refresh}
      isRefreshing={status.isRefreshing}
    >
      <ConnectionNotice status={status} />
      <NewsNotice player={player} />
      <Card>
        <StatRow>
          <Stat label="Price" value={formatPrice(player.priceTenths)} />
          <Stat label="Form" value={formatDecimal(player.form, 1)} />
          <Stat label="Owned" value={`${formatDecimal(player.ownershipPct, 1)}%`} />
          <Stat label="Points" value={formatInteger(player.totalPoints)} />
        </StatRow>
      </Card>
      {findNextGameweek(game) && <PriceCard player={player} />}
      {gameweekId !== null && <GameweekSection playerId={player.id} gameweekId={gameweekId} />}
      <HistorySection playerId={player.id} />
      <FixturesSection clubId={player.clubId} />
      <ExpectedPointsSection playerId={player.id} />
      <SetPiecesSection player={player} />
      <SeasonSection player={player} />
    </ScreenShell>
  );
}
