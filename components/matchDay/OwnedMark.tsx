import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/Icon';
import { TYPOGRAPHY } from '@/constants/typography';

/** Marks a player of the user's squad, so that colour is not the only signal. */
export function OwnedMark(): ReactElement {
  return <Icon name="shirt" tone="primary" size={TYPOGRAPHY.tiny.fontSize} />;
}
