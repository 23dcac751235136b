import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { PlayerShirt } from '@/components/shell/PlayerShirt';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { NoticeBar } from '@/components/ui/NoticeBar';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Tag } from '@/components/ui/Tag';
import { SIZES } from '@/constants/tokens';
import { usePlanner } from '@/hooks/transfers/usePlanner';
import { useGame } from '@/hooks/useGame';
import { isRetained, listSaleOptions, type SaleOption } from '@/lib/domain/plans/candidates';
import type { SquadState } from '@/lib/domain/squad/squadState';
import { formatPrice } from '@/lib/format/numbers';
import type { Transfer } from '@/types/entry';
import type { Player } from '@/types/player';

import { CLUB_LIMIT_LABEL, describeShortfall } from './describePlan';
import { GameweekChips } from './GameweekChips';

interface SaleOptionsProps {
  /** The player to buy. */
  player: Player;
  state: SquadState;
  transfers: readonly Transfer[];
  onAdded: () => void;
}

function SaleRow({ option, onPress }: { option: SaleOption; onPress: () => void }): ReactElement {
  const { player, sellPriceTenths, budgetTenths, isClubFull } = option;
  const subtitle = `Sell ${formatPrice(sellPriceTenths)}`;
  const budgetText =
    budgetTenths < 0 ? describeShortfall(-budgetTenths) : `${formatPrice(budgetTenths)} left`;
  return (
    <ListRow
      title={player.name}
      subtitle={subtitle}
      accessibilityLabel={`Sell ${player.name}, ${isClubFull ? CLUB_LIMIT_LABEL : budgetText}`}
      leading={<PlayerShirt player={player} size={SIZES.shirt} />}
      trailing={
        isClubFull ? (
          <Tag label={CLUB_LIMIT_LABEL} tone="error" />
        ) : (
          <AppText variant="label" tone={budgetTenths < 0 ? 'error' : 'primary'}>
            {budgetText}
          </AppText>
        )
      }
      onPress={isClubFull ? undefined : onPress}
    />
  );
}

/** Asks which player to sell, and in which gameweek, then shows the move on Transfers. */
export function SaleOptions({
  player,
  state,
  transfers,
  onAdded,
}: SaleOptionsProps): ReactElement | null {
  const game = useGame();
  const planner = usePlanner(state, transfers);
  const [selectedGameweek, selectGameweek] = useState<number | null>(null);
  const steps = planner.evaluations.filter(({ gameweek }) => !planner.isLocked(gameweek));
  const step = steps.find(({ gameweek }) => gameweek === selectedGameweek) ?? steps[0];
  if (!step) return null;

  const addMove = (outId: number): void => {
    planner.replacePlayer(step, outId, player.id);
    onAdded();
    router.dismissTo(`/transfers?gameweek=${step.gameweek}`);
  };

  return (
    <>
      <GameweekChips steps={steps} gameweek={step.gameweek} onSelect={selectGameweek} />
      {isRetained(step, player.id) ? (
        <NoticeBar
          tone="positive"
          icon="check"
          message={`${player.name} is in your GW ${step.gameweek} squad`}
        />
      ) : (
        <>
          <SectionHeader label="Who makes way?" trailingText={planner.planName} />
          <RowGroup>
            {listSaleOptions(game, step, player).map((option) => (
              <SaleRow
                key={option.player.id}
                option={option}
                onPress={() => addMove(option.player.id)}
              />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}
