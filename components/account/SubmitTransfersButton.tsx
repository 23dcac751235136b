import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useManagerAction } from '@/hooks/account/useManagerAction';
import { useIsOnline } from '@/hooks/useIsOnline';
import { prepareTransfers } from '@/lib/manager/managerActions';
import type { TransferQuote } from '@/types/submission';

import { ActionResultSheet } from './ActionResultSheet';
import { TransferReviewSheet } from './TransferReviewSheet';
import { TransfersMadeSheet } from './TransfersMadeSheet';

interface SubmitTransfersButtonProps {
  /** The next deadline's transfers as the screen shows them; null when there are none. */
  quote: TransferQuote | null;
  disabledReason: string | null;
  /** Receives what the game has applied, which can be a submission from before a restart. */
  onSubmitted: (quote: TransferQuote) => void;
}

/** Holds the sheets that follow the tap, so it must stay mounted while the plan changes. */
export function SubmitTransfersButton({
  quote,
  disabledReason,
  onSubmitted,
}: SubmitTransfersButtonProps): ReactElement {
  const isOnline = useIsOnline();
  const action = useManagerAction('transfers', (submission) => {
    if (submission.kind === 'transfers') onSubmitted(submission);
  });
  const { result } = action;

  return (
    <>
      {action.isOutcomeUnknown ? (
        <Button isCompact label="Check" isDisabled={!isOnline} onPress={action.checkOutcome} />
      ) : (
        <Button
          isCompact
          label="Submit"
          isLoading={action.isRunning}
          isDisabled={!isOnline || quote === null || disabledReason !== null}
          onPress={() => quote && action.run((context) => prepareTransfers(context, quote))}
        />
      )}
      {result?.kind === 'review' && <TransferReviewSheet review={result.review} action={action} />}
      {result?.kind === 'applied' && result.submission.kind === 'transfers' && (
        <TransfersMadeSheet
          quote={result.submission}
          myTeam={result.myTeam}
          onClose={action.dismissResult}
        />
      )}
      <ActionResultSheet action={action} />
    </>
  );
}
