import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { StatusTone } from '@/constants/themes';
import { RADII, SPACING } from '@/constants/tokens';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import type { Action } from './Touchable';

const TILE_SIZE = 72;
const ICON_SIZE = 30;

interface EmptyStateProps {
  icon: string;
  title: string;
  message?: string;
  tone?: StatusTone;
  action?: Action;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'positive',
  action,
}: EmptyStateProps): ReactElement {
  const { background, text } = useTheme().statuses[tone];
  return (
    <View style={styles.container}>
      <View style={[styles.tile, { backgroundColor: background }]}>
        <Icon name={icon} size={ICON_SIZE} color={text} />
      </View>
      <AppText variant="heading" role="heading" align="center">
        {title}
      </AppText>
      {message !== undefined && (
        <AppText tone="muted" align="center">
          {message}
        </AppText>
      )}
      {action && <Button {...action} isCompact style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xl,
    paddingBottom: SPACING.xxxl,
  },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.md,
    borderRadius: RADII.sheet,
  },
  action: { marginTop: SPACING.lg, paddingHorizontal: SPACING.xl },
});
