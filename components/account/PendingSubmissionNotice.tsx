import type { ReactElement } from 'react';

import { NoticeBar } from '@/components/ui/NoticeBar';
import { useIsOutcomeUnknown } from '@/hooks/account/useManagerAction';
import type { Submission } from '@/types/submission';

export function PendingSubmissionNotice({
  kind,
}: {
  kind: Submission['kind'];
}): ReactElement | null {
  if (!useIsOutcomeUnknown(kind)) return null;
  return (
    <NoticeBar
      variant="strip"
      tone="error"
      icon="circle-question"
      message={`Outcome unknown: check your last ${kind === 'lineup' ? 'save' : 'transfers'} first`}
    />
  );
}
