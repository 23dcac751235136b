import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { NoticeBar } from '@/components/ui/NoticeBar';
import { Sheet } from '@/components/ui/Sheet';
import type { Action } from '@/components/ui/Touchable';
import { useAccount } from '@/hooks/account/useAccount';
import type { ManagerAction } from '@/hooks/account/useManagerAction';
import { useActiveTeam } from '@/hooks/useGame';
import { prepareTransfers } from '@/lib/manager/managerActions';

import { describeResult } from './describeResult';
import { openSignIn } from './openSignIn';

function getNextStep({ result, run, checkOutcome, dismissResult }: ManagerAction): Action | null {
  switch (result?.kind) {
    case 'signedOut':
      return {
        label: 'Sign in',
        onPress: () => {
          dismissResult();
          openSignIn();
        },
      };
    case 'unknown':
      return { label: 'Check again', onPress: checkOutcome };
    case 'outdated':
      return {
        label: 'Review again',
        onPress: () => run((context) => prepareTransfers(context, result.quote)),
      };
    default:
      return null;
  }
}

/** Explains why a save or a submission has not succeeded, and offers the next step. */
export function ActionResultSheet({ action }: { action: ManagerAction }): ReactElement | null {
  const { teamName } = useActiveTeam();
  const { signedInTeam } = useAccount();
  const { result, kind, isRunning, dismissResult } = action;
  if (!result || result.kind === 'review' || result.kind === 'applied') return null;

  const { title, message, status } = describeResult(result, kind, {
    active: teamName,
    signedIn: signedInTeam?.teamName,
  });
  const nextStep = getNextStep(action);
  return (
    <Sheet
      isOpen
      onClose={dismissResult}
      isDismissible={!isRunning}
      overline={teamName}
      title={title}
      footer={
        <>
          {nextStep && <Button {...nextStep} isLoading={isRunning} />}
          <Button
            variant="secondary"
            label={nextStep ? 'Not now' : 'OK'}
            isDisabled={isRunning}
            onPress={dismissResult}
          />
        </>
      }
    >
      <AppText tone="muted">{message}</AppText>
      <NoticeBar {...status} />
    </Sheet>
  );
}
