import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { CHIP_ERROR_LABELS } from '@/components/transfers/describePlan';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ChipRow } from '@/components/ui/ChipRow';
import { FilterChip } from '@/components/ui/FilterChip';
import { NoticeBar } from '@/components/ui/NoticeBar';
import { Sheet } from '@/components/ui/Sheet';
import type { LineupEditor } from '@/hooks/lineup/useLineupEditor';
import { useGame } from '@/hooks/useGame';
import { findLineupChipError } from '@/lib/domain/lineup/editedTeam';
import { isTransferChip } from '@/lib/domain/squad/chips';
import { CHIP_LABELS } from '@/lib/format/labels';
import type { ChipName } from '@/types/game';

const CHIP_DESCRIPTIONS: Record<ChipName, string> = {
  bboost: 'Your bench’s points count for one gameweek. You can cancel it until the deadline.',
  '3xc': 'Your captain scores triple for one gameweek. You can cancel it until the deadline.',
  wildcard:
    'Unlimited free transfers for one gameweek. It’s played with your transfers and can’t be cancelled.',
  freehit:
    'A new squad for one gameweek, after which yours returns. It’s played with your transfers and can’t be cancelled.',
};
const DISPLAYED_CHIPS: ChipName[] = ['bboost', '3xc', 'wildcard', 'freehit'];

/** A chip that cannot be chosen here opens a sheet that says why. */
export function ChipSelector({
  editor,
  isEditable,
}: {
  editor: LineupEditor;
  isEditable: boolean;
}): ReactElement {
  const game = useGame();
  const [explainedChip, setExplainedChip] = useState<ChipName | null>(null);

  function renderChip(chip: ChipName): ReactElement {
    const isAvailable = findLineupChipError(game, editor.state, chip) === null;
    const isActive = chip === editor.state.activeChip;
    const label = CHIP_LABELS[chip];
    return (
      <FilterChip
        key={chip}
        label={label}
        accessibilityLabel={
          isActive ? `${label}, active` : isAvailable ? label : `${label}, unavailable`
        }
        icon={isActive ? 'circle-check' : isAvailable ? undefined : 'lock'}
        isSelected={chip === editor.chip}
        isDisabled={!isEditable}
        onPress={() =>
          isAvailable && !isTransferChip(chip) ? editor.setChip(chip) : setExplainedChip(chip)
        }
      />
    );
  }

  return (
    <>
      <ChipRow>
        {!isTransferChip(editor.chip) && (
          <FilterChip
            label="No chip"
            isSelected={editor.chip === null}
            isDisabled={!isEditable}
            onPress={() => editor.setChip(null)}
          />
        )}
        {DISPLAYED_CHIPS.map(renderChip)}
      </ChipRow>
      {explainedChip && (
        <ChipSheet chip={explainedChip} editor={editor} onClose={() => setExplainedChip(null)} />
      )}
    </>
  );
}

interface ChipSheetProps {
  chip: ChipName;
  editor: LineupEditor;
  onClose: () => void;
}

function ChipSheet({ chip, editor: { state }, onClose }: ChipSheetProps): ReactElement {
  const error = findLineupChipError(useGame(), state, chip);

  function openTransfers(): void {
    onClose();
    router.navigate('/transfers');
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      overline={`Gameweek ${state.gameweek} chip`}
      title={CHIP_LABELS[chip]}
      footer={
        error ? (
          <Button variant="secondary" label="OK" onPress={onClose} />
        ) : (
          <Button label="Go to Transfers" onPress={openTransfers} />
        )
      }
    >
      <AppText tone="muted">{CHIP_DESCRIPTIONS[chip]}</AppText>
      {error && (
        <NoticeBar
          tone="neutral"
          icon="lock"
          message={error === 'used' ? 'Already played' : CHIP_ERROR_LABELS[error]}
        />
      )}
      {chip === state.activeChip && (
        <NoticeBar tone="positive" icon="circle-check" message="Active this gameweek" />
      )}
    </Sheet>
  );
}
