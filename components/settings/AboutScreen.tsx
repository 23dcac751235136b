import type { ReactElement } from 'react';

import { navigateBack } from '@/components/shell/navigation';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScreenShell } from '@/components/ui/ScreenShell';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { TitleBar } from '@/components/ui/TitleBar';

import { INDEPENDENCE_NOTICE } from './notices';

export function AboutScreen(): ReactElement {
  return (
    <ScreenShell
      header={<TitleBar overline="Settings" title="About Armband" onBack={navigateBack} />}
    >
      <SectionHeader label="Independence" />
      <RowGroup>
        <ListRow icon="flag" title="Not an official app" subtitle={INDEPENDENCE_NOTICE} />
        <ListRow
          icon="tag"
          title="Free, with no ads"
          subtitle="There is nothing to buy and nothing to unlock."
        />
        <ListRow
          icon="scale-balanced"
          title="Amber means an estimate"
          subtitle="Projected points, bonus, substitutions and price changes stay estimates until the official game confirms them."
        />
      </RowGroup>
      <SectionHeader label="Privacy" />
      <RowGroup>
        <ListRow
          icon="shield-halved"
          title="No data collected"
          subtitle="Armband has no server, no account of its own and no analytics."
        />
        <ListRow
          icon="mobile-screen"
          title="Stored on this phone"
          subtitle="Your teams, plans and settings stay here. Armband contacts only the official game and, when you sign in, its account service."
        />
        <ListRow
          icon="key"
          title="Your password stays private"
          subtitle="You sign in on the official page. Armband never sees your password."
        />
      </RowGroup>
    </ScreenShell>
  );
}
