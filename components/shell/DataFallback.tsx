import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { SkeletonList } from '@/components/ui/Skeleton';
import type { DataStatus } from '@/hooks/useDataStatus';

import { PROBLEM_DESCRIPTIONS } from './problemDescriptions';

interface DataFallbackProps {
  status: DataStatus;
  skeleton?: ReactElement;
}

/** Stands in for content that has no data yet: a skeleton, or the reason and a retry. */
export function DataFallback({
  status,
  skeleton = <SkeletonList />,
}: DataFallbackProps): ReactElement {
  if (status.problem === null) return skeleton;
  const { title, message, icon, tone } = PROBLEM_DESCRIPTIONS[status.problem];
  return (
    <EmptyState
      icon={icon}
      tone={tone}
      title={title}
      message={message}
      action={{ label: 'Try again', onPress: status.refresh }}
    />
  );
}
