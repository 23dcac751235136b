import type { ReactElement } from 'react';
import { View } from 'react-native';

import { NoticeBar } from '@/components/ui/NoticeBar';
import { Skeleton } from '@/components/ui/Skeleton';
import type { DataStatus } from '@/hooks/useDataStatus';

import { PROBLEM_DESCRIPTIONS } from './problemDescriptions';

interface SectionFallbackProps {
  status: DataStatus;
  /** What is missing, such as "Points history". */
  subject: string;
  skeletonHeight: number;
}

/** Stands in for one section that has no data, on a screen whose other sections can have some. */
export function SectionFallback({
  status,
  subject,
  skeletonHeight,
}: SectionFallbackProps): ReactElement {
  if (status.problem === null) {
    return (
      <View accessible accessibilityLabel={`${subject} loading`} aria-busy>
        <Skeleton height={skeletonHeight} />
      </View>
    );
  }
  return (
    <NoticeBar
      tone="neutral"
      icon={PROBLEM_DESCRIPTIONS[status.problem].icon}
      message={`${subject} couldn’t load`}
      action={{ label: 'Try again', onPress: status.refresh }}
    />
  );
}
