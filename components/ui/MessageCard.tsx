import type { ReactElement } from 'react';

import { AppText } from './AppText';
import { Card } from './Card';

/** The content of a section that has no rows. */
export function MessageCard({ message }: { message: string }): ReactElement {
  return (
    <Card>
      <AppText variant="caption" tone="muted">
        {message}
      </AppText>
    </Card>
  );
}
