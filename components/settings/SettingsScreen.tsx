import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AccountSection } from '@/components/account/AccountSection';
import { NotificationsRow } from '@/components/matchDay/NotificationsRow';
import { WidgetTeamRow } from '@/components/matchDay/WidgetTeamRow';
import { navigateBack } from '@/components/shell/navigation';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScreenShell } from '@/components/ui/ScreenShell';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { TitleBar } from '@/components/ui/TitleBar';
import { GAPS } from '@/constants/tokens';

import { AppearanceRow } from './AppearanceRow';
import { ClearCacheRow } from './ClearCacheRow';
import { FollowedTeamsSection } from './FollowedTeamsSection';

export function SettingsScreen(): ReactElement {
  return (
    <ScreenShell header={<TitleBar overline="Armband" title="Settings" onBack={navigateBack} />}>
      <FollowedTeamsSection />
      <AccountSection />
      <SectionHeader label="Preferences" />
      <RowGroup>
        <WidgetTeamRow />
        <NotificationsRow />
        <AppearanceRow />
      </RowGroup>
      <SectionHeader label="About" />
      <RowGroup>
        <ListRow
          icon="shield-halved"
          title="Independence and privacy"
          onPress={() => router.navigate('/settings/about')}
        />
        <ClearCacheRow />
      </RowGroup>
      <AppText variant="micro" tone="muted" align="center" style={styles.version}>
        Version {Constants.expoConfig?.version}
      </AppText>
    </ScreenShell>
  );
}

const styles = StyleSheet.create({ version: { marginTop: GAPS.sm } });
