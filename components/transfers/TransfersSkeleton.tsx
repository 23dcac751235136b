import type { ReactElement } from 'react';

import { Skeleton, SkeletonList } from '@/components/ui/Skeleton';
import { SIZES } from '@/constants/tokens';

const OVERVIEW_HEIGHT = 94;

export function TransfersSkeleton(): ReactElement {
  return (
    <>
      <Skeleton height={SIZES.chip} />
      <Skeleton height={OVERVIEW_HEIGHT} />
      <SkeletonList rowCount={8} />
    </>
  );
}
