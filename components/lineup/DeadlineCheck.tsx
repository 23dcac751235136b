import { useState, type ReactElement } from 'react';

import { PlayerShirt } from '@/components/shell/PlayerShirt';
import { ListRow } from '@/components/ui/ListRow';
import { NoticeBar } from '@/components/ui/NoticeBar';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { SIZES } from '@/constants/tokens';
import type { DeadlineWarning } from '@/lib/domain/lineup/deadlineCheck';

import { describeWarning } from './describeLineup';

interface DeadlineCheckProps {
  warnings: DeadlineWarning[];
  onSelectPlayer: (playerId: number) => void;
}

/** A strip with the first warning, which opens the whole list. */
export function DeadlineCheck({
  warnings,
  onSelectPlayer,
}: DeadlineCheckProps): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  const [firstWarning, ...otherWarnings] = warnings;
  if (!firstWarning) return null;

  function renderWarning(warning: DeadlineWarning, index: number): ReactElement {
    const texts = describeWarning(warning);
    if (!('player' in warning)) {
      return (
        <ListRow
          key={index}
          {...texts}
          icon={warning.kind === 'chipExpiring' ? 'hourglass-end' : 'arrow-right-arrow-left'}
        />
      );
    }
    return (
      <ListRow
        key={index}
        {...texts}
        leading={<PlayerShirt player={warning.player} size={SIZES.shirtSmall} />}
        onPress={() => {
          setIsOpen(false);
          onSelectPlayer(warning.player.id);
        }}
      />
    );
  }

  return (
    <>
      <NoticeBar
        variant="strip"
        icon="triangle-exclamation"
        message={
          describeWarning(firstWarning).title +
          (otherWarnings.length > 0 ? ` · ${otherWarnings.length} more` : '')
        }
        action={{ label: 'Review', onPress: () => setIsOpen(true) }}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        overline="Before you save"
        title="Deadline check"
      >
        <RowGroup>{warnings.map(renderWarning)}</RowGroup>
      </Sheet>
    </>
  );
}
