import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ClubFixtureCells, FIXTURE_CELL_GAP } from '@/components/fixtures/ClubFixtureCells';
import { AppText } from '@/components/ui/AppText';
import { GAPS, SIZES } from '@/constants/tokens';
import type { ClubSchedule } from '@/lib/domain/fixtures/clubSchedule';

interface NextFixturesProps {
  schedule: ClubSchedule;
  clubId: number;
  gameweekIds: readonly number[];
}

/** A club's fixture cells above their gameweek numbers. */
export function NextFixtures(props: NextFixturesProps): ReactElement {
  return (
    <View style={styles.container}>
      <ClubFixtureCells {...props} height={SIZES.touchTarget} isNumberVisible />
      <View style={styles.labels}>
        {props.gameweekIds.map((gameweek) => (
          <AppText key={gameweek} variant="tiny" tone="muted" align="center" style={styles.label}>
            {`GW ${gameweek}`}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: GAPS.xs },
  labels: { flexDirection: 'row', gap: FIXTURE_CELL_GAP },
  label: { flex: 1 },
});
