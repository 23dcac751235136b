import type { ReactElement } from 'react';

import { FixturesView } from '@/components/fixtures/FixturesView';
import { PlayersView } from '@/components/players/table/PlayersView';
import { PricesView } from '@/components/prices/PricesView';
import { SettingsButton } from '@/components/shell/SettingsButton';
import { ScreenShell } from '@/components/ui/ScreenShell';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TitleBar } from '@/components/ui/TitleBar';
import { useStatsView, type StatsView } from '@/hooks/stats/useStatsView';
import { useGame } from '@/hooks/useGame';
import { formatGameweekOverline } from '@/lib/format/labels';

const VIEW_OPTIONS: { value: StatsView; label: string }[] = [
  { value: 'players', label: 'Players' },
  { value: 'fixtures', label: 'Fixtures' },
  { value: 'prices', label: 'Prices' },
];

export function StatsTabScreen(): ReactElement {
  const { currentGameweek } = useGame();
  const { view, selectView } = useStatsView();
  const header = (
    <>
      <TitleBar
        overline={currentGameweek ? formatGameweekOverline(currentGameweek.id, false) : 'Preseason'}
        title="Stats"
        right={<SettingsButton />}
      />
      <SegmentedControl options={VIEW_OPTIONS} value={view} onChange={selectView} />
    </>
  );

  return (
    <ScreenShell header={header} body="fixed">
      {view === 'players' && <PlayersView />}
      {view === 'fixtures' && <FixturesView />}
      {view === 'prices' && <PricesView />}
    </ScreenShell>
  );
}
