import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { navigateBack } from '@/components/shell/navigation';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScreenShell } from '@/components/ui/ScreenShell';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { TitleBar } from '@/components/ui/TitleBar';
import { GAPS } from '@/constants/tokens';
import { useNotificationSettings } from '@/hooks/matchDay/useNotificationSettings';
import { useRuntime } from '@/hooks/useRuntime';
import { useUserStore } from '@/hooks/useUserStore';
import { NOTIFICATION_LABELS } from '@/lib/format/notificationLabels';
import { selectDefaultTeam } from '@/lib/teams/teamSelectors';
import type { NotificationKind } from '@/types/notification';

const SECTIONS: {
  label: string;
  rows: { kind: NotificationKind; icon: string; subtitle?: string }[];
}[] = [
  {
    label: 'My players',
    rows: [
      { kind: 'goal', icon: 'futbol' },
      { kind: 'assist', icon: 'handshake-angle' },
      { kind: 'redCard', icon: 'ban' },
    ],
  },
  {
    label: 'Before the deadline',
    rows: [
      { kind: 'deadline', icon: 'clock', subtitle: '24 hours and 2 hours before' },
      { kind: 'injury', icon: 'kit-medical', subtitle: 'Injuries, bans and returns in my squad' },
      { kind: 'price', icon: 'arrow-trend-up', subtitle: 'Estimates for my squad' },
    ],
  },
];

export function NotificationsScreen(): ReactElement {
  const { notificationScheduler } = useRuntime().services;
  const teamName = useUserStore('teams', (state) => selectDefaultTeam(state)?.teamName);
  const { enabledKinds, isBlocked, changeKind } = useNotificationSettings();
  return (
    <ScreenShell
      header={<TitleBar overline="Settings" title="Notifications" onBack={navigateBack} />}
    >
      {isBlocked ? (
        <Card contentStyle={styles.card}>
          <AppText variant="bodyStrong" tone="error" role="alert">
            Notifications are blocked
          </AppText>
          <AppText variant="caption" tone="muted">
            Your phone doesn’t allow Armband to show notifications. Allow them in its settings, then
            choose the ones you want here.
          </AppText>
          <Button
            isCompact
            variant="secondary"
            label="Open phone settings"
            onPress={() => void notificationScheduler.openSystemSettings()}
          />
        </Card>
      ) : (
        <AppText variant="caption" tone="muted">
          For {teamName}, your default team.
        </AppText>
      )}
      {SECTIONS.map(({ label, rows }) => (
        <Fragment key={label}>
          <SectionHeader label={label} />
          <RowGroup>
            {rows.map(({ kind, icon, subtitle }) => (
              <ListRow
                key={kind}
                icon={icon}
                title={NOTIFICATION_LABELS[kind]}
                subtitle={subtitle}
                toggle={{
                  isOn: enabledKinds.includes(kind),
                  onChange: (isOn) => void changeKind(kind, isOn),
                }}
              />
            ))}
          </RowGroup>
        </Fragment>
      ))}
      <SectionHeader label="When they arrive" />
      <Card contentStyle={styles.card}>
        <AppText variant="caption" tone="muted">
          Armband has no server, so it checks the game from this phone: every minute during a match
          while the app is open.
        </AppText>
        <AppText variant="caption" tone="muted">
          When it’s closed, your phone decides how often background updates run. That is every 15
          minutes at best and can be hours, so news may arrive late or not at all. Deadline
          reminders are set ahead and don’t depend on it.
        </AppText>
      </Card>
    </ScreenShell>
  );
}

const styles = StyleSheet.create({ card: { gap: GAPS.sm } });
