import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { openSignIn } from '@/components/account/openSignIn';
import { DataFallback } from '@/components/shell/DataFallback';
import { EmptyState } from '@/components/ui/EmptyState';
import { Skeleton } from '@/components/ui/Skeleton';
import { GAPS, SIZES } from '@/constants/tokens';
import { useAccount } from '@/hooks/account/useAccount';
import type { DataStatus } from '@/hooks/useDataStatus';
import { useGame } from '@/hooks/useGame';
import { findNextGameweek } from '@/lib/domain/game/gameweeks';

const PITCH_HEIGHT = 480;

/** @param isLoading False when the entry has no squad that the user may see. */
export function LineupFallback({
  status,
  isLoading,
}: {
  status: DataStatus;
  isLoading: boolean;
}): ReactElement {
  const { signedInTeam } = useAccount();
  if (!findNextGameweek(useGame())) {
    return (
      <EmptyState
        icon="flag-checkered"
        title="No more deadlines"
        message="You can pick a team again when the new season opens."
      />
    );
  }
  if (!isLoading) {
    return (
      <EmptyState
        icon="eye-slash"
        title="This squad is private"
        message="A squad becomes public shortly after each deadline. Until then, only its manager can see it."
        action={signedInTeam ? undefined : { label: 'Sign in', onPress: openSignIn }}
      />
    );
  }
  return (
    <DataFallback
      status={status}
      skeleton={
        <View accessible accessibilityLabel="Loading" aria-busy style={styles.blocks}>
          <Skeleton height={SIZES.chip} />
          <Skeleton height={SIZES.iconLarge} width="50%" />
          <Skeleton height={PITCH_HEIGHT} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ blocks: { gap: GAPS.sm } });
