import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Shirt } from '@/components/ui/Shirt';
import { GAPS, SIZES } from '@/constants/tokens';
import { useGameQuery } from '@/hooks/useGameQueries';
import { formatCount } from '@/lib/format/numbers';
import type { Entry } from '@/types/entry';

export function EntryCard({ entry }: { entry: Entry }): ReactElement {
  const favouriteClub = useGameQuery().data?.clubs.find(({ id }) => id === entry.favouriteClubId);
  const pointsText = entry.totalPoints === null ? '' : formatCount(entry.totalPoints, 'point');
  return (
    <Card isSelected contentStyle={styles.content}>
      <Shirt clubShortName={favouriteClub?.shortName ?? ''} size={SIZES.shirtMedium} />
      <View style={styles.texts} aria-live="polite">
        <AppText variant="heading">{entry.teamName}</AppText>
        <AppText variant="caption" tone="muted">
          {[entry.managerName, pointsText].filter(Boolean).join(' · ')}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', alignItems: 'center', gap: GAPS.md },
  texts: { flex: 1 },
});
