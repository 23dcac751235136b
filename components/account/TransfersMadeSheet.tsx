import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { NoticeBar } from '@/components/ui/NoticeBar';
import { Sheet } from '@/components/ui/Sheet';
import { useActiveTeam } from '@/hooks/useGame';
import { calculateGameweekPointsCost } from '@/lib/domain/submissions/transferReview';
import { CHIP_LABELS } from '@/lib/format/labels';
import type { MyTeam } from '@/types/myTeam';
import type { TransferQuote } from '@/types/submission';

import { TransferSummary } from './TransferSummary';

interface TransfersMadeSheetProps {
  quote: TransferQuote;
  /** As read back from the service. */
  myTeam: MyTeam;
  onClose: () => void;
}

export function TransfersMadeSheet({
  quote,
  myTeam,
  onClose,
}: TransfersMadeSheetProps): ReactElement {
  const { teamName } = useActiveTeam();

  function openPickTeam(): void {
    onClose();
    router.navigate('/pick-team');
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      overline={`${teamName} · Gameweek ${quote.gameweek}`}
      title="Transfers made"
      footer={
        <>
          <Button label="Pick your team" onPress={openPickTeam} />
          <Button variant="secondary" label="Done" onPress={onClose} />
        </>
      }
    >
      <NoticeBar
        tone="positive"
        icon="circle-check"
        message={
          quote.chip ? `${CHIP_LABELS[quote.chip]} is active` : 'Confirmed by the official game'
        }
      />
      <TransferSummary
        moves={quote.moves}
        bankTenths={myTeam.bankTenths}
        pointsCost={calculateGameweekPointsCost(myTeam)}
        pointsCostLabel="Gameweek hit"
      />
    </Sheet>
  );
}
