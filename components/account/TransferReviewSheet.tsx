import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { NoticeBar } from '@/components/ui/NoticeBar';
import type { ManagerAction } from '@/hooks/account/useManagerAction';
import { useActiveTeam, useGame } from '@/hooks/useGame';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { TransferChip } from '@/lib/domain/squad/chips';
import type { TransferReview } from '@/lib/domain/submissions/transferReview';
import { CHIP_LABELS } from '@/lib/format/labels';
import { formatCount } from '@/lib/format/numbers';
import { submitTransfers } from '@/lib/manager/managerActions';
import type { TransferQuote } from '@/types/submission';

import { describeQuoteChange, describeTransferError } from './describeReview';
import { TransferSummary } from './TransferSummary';

const CHIP_WARNINGS: Record<TransferChip, string> = {
  wildcard: 'This plays your Wildcard. It can’t be cancelled.',
  freehit:
    'This plays your Free Hit. It can’t be cancelled, and your squad returns after this gameweek.',
};

function getConfirmLabel({ chip, pointsCost }: TransferQuote): string {
  if (chip) return `Play ${CHIP_LABELS[chip]}`;
  return pointsCost > 0 ? `Confirm for ${formatCount(-pointsCost, 'point')}` : 'Confirm transfers';
}

export function TransferReviewSheet({
  review,
  action,
}: {
  review: TransferReview;
  action: ManagerAction;
}): ReactElement {
  const game = useGame();
  const team = useActiveTeam();
  const isOnline = useIsOnline();
  const { quote, changes, error } = review;
  const errorMessage = error ? describeTransferError(game, error) : isOnline ? null : 'Offline';

  return (
    <ConfirmSheet
      isOpen
      onClose={action.dismissResult}
      onConfirm={() => action.run((context) => submitTransfers(context, quote))}
      overline={`${team.teamName} · Gameweek ${quote.gameweek}`}
      title="Review transfers"
      confirmLabel={getConfirmLabel(quote)}
      isLoading={action.isRunning}
      isConfirmDisabled={errorMessage !== null}
      error={errorMessage}
    >
      {changes.length > 0 && (
        <NoticeBar
          tone="warning"
          icon="arrows-rotate"
          message={[
            'Changed since you planned this:',
            ...changes.map((change) => describeQuoteChange(game, change)),
          ].join('\n')}
        />
      )}
      <NoticeBar
        tone={quote.chip ? 'error' : 'neutral'}
        icon={quote.chip ? 'triangle-exclamation' : 'circle-info'}
        message={quote.chip ? CHIP_WARNINGS[quote.chip] : 'Transfers can’t be undone.'}
      />
      <TransferSummary {...quote} pointsCostLabel="Hit" />
    </ConfirmSheet>
  );
}
