import { useState, type ReactElement } from 'react';

import { DataFallback } from '@/components/shell/DataFallback';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { SkeletonList } from '@/components/ui/Skeleton';
import { useSquadState } from '@/hooks/transfers/useSquadState';
import { useDataStatus } from '@/hooks/useDataStatus';
import { useGame } from '@/hooks/useGame';
import { useNowMs } from '@/hooks/useNowMs';
import { listUpcomingGameweeks } from '@/lib/domain/game/gameweeks';
import { formatPrice } from '@/lib/format/numbers';
import type { Player } from '@/types/player';

import { NoSquadState } from './NoSquadState';
import { SaleOptions } from './SaleOptions';

/** Mounted only in the open sheet, so that Player Detail requests no squad data of its own. */
function SheetContent({ player, onClose }: { player: Player; onClose: () => void }): ReactElement {
  const { state, transfers, results } = useSquadState();
  const status = useDataStatus(results);
  if (state === null) return <NoSquadState />;
  if (!state) return <DataFallback status={status} skeleton={<SkeletonList rowCount={5} />} />;
  return <SaleOptions player={player} state={state} transfers={transfers} onAdded={onClose} />;
}

export function AddToPlanButton({ player }: { player: Player }): ReactElement {
  const hasDeadline = listUpcomingGameweeks(useGame(), useNowMs()).length > 0;
  const [isOpen, setIsOpen] = useState(false);
  const label = player.isSelectable ? 'Add to plan' : 'No longer in the game';
  return (
    <>
      <Button
        label={hasDeadline ? label : 'No more transfers'}
        isDisabled={!player.isSelectable || !hasDeadline}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        overline={`Add to plan · ${formatPrice(player.priceTenths)}`}
        title={`Buy ${player.name}`}
      >
        <SheetContent player={player} onClose={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}
