import type { ReactElement } from 'react';

import { PendingSubmissionNotice } from '@/components/account/PendingSubmissionNotice';
import { NoticeBar } from '@/components/ui/NoticeBar';

import type { SubmitBlock } from './submitBlock';

export function SubmitNotice({ block }: { block: SubmitBlock | null }): ReactElement {
  return (
    <>
      <PendingSubmissionNotice kind="transfers" />
      {block && <NoticeBar variant="strip" tone={block.tone} message={block.reason} />}
    </>
  );
}
