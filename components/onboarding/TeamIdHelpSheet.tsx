import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';

export function TeamIdHelpSheet({
  isOpen,
  onClose,
}: {
  isOpen: boolean;
  onClose: () => void;
}): ReactElement {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} overline="Team ID" title="Where to find it">
      <RowGroup>
        <ListRow
          icon="1"
          title="Open the official game’s website"
          subtitle="Use a browser and sign in there."
        />
        <ListRow
          icon="2"
          title="Go to Points"
          subtitle="Before the season starts, open Gameweek History."
        />
        <ListRow
          icon="3"
          title="Copy the number in the address"
          subtitle="Or paste the whole address into Armband."
        />
      </RowGroup>
      <Card>
        <AppText variant="numberSmall" tone="muted" align="center">
          …/entry/
          <AppText variant="numberSmall" tone="primary">
            1234567
          </AppText>
          /event/21
        </AppText>
      </Card>
    </Sheet>
  );
}
