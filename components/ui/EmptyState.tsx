import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { StatusTone } from '@/constants/colorThemes';
import { GAPS, RADII } from '@/constants/tokens';
import { useColorTheme } from '@/hooks/useColorTheme';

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
  const { background, text } = useColorTheme().statuses[tone];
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
    gap: GAPS.xs,
    paddingHorizontal: GAPS.lg,
    paddingTop: GAPS.xl,
    paddingBottom: GAPS.xxxl,
  },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: GAPS.md,
    borderRadius: RADII.sheet,
  },
  action: { marginTop: GAPS.lg, paddingHorizontal: GAPS.xl },
});
