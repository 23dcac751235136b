import type { ReactElement } from 'react';

import { NoticeBar } from '@/components/ui/NoticeBar';
import type { DataStatus } from '@/hooks/useDataStatus';
import { formatRelativeTime } from '@/lib/format/times';

import { PROBLEM_DESCRIPTIONS } from './problemDescriptions';

interface ConnectionNoticeProps {
  status: DataStatus;
  variant?: 'pill' | 'strip';
}

function describeUpdateTime(updatedAtMs: number | null): string {
  return updatedAtMs === null
    ? ''
    : ` · Last updated ${formatRelativeTime(updatedAtMs, Date.now())}`;
}

/** Accompanies cached data while it cannot be refreshed. Renders nothing otherwise. */
export function ConnectionNotice({ status, variant }: ConnectionNoticeProps): ReactElement | null {
  if (status.problem === null) return null;
  const { title, icon, tone } = PROBLEM_DESCRIPTIONS[status.problem];
  return (
    <NoticeBar
      variant={variant}
      tone={tone}
      icon={icon}
      message={title + describeUpdateTime(status.updatedAtMs)}
      action={tone === 'error' ? { label: 'Try again', onPress: status.refresh } : undefined}
    />
  );
}
