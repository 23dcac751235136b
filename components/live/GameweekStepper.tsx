import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { TextButton } from '@/components/ui/TextButton';
import { GAPS } from '@/constants/tokens';

interface GameweekStepperProps {
  gameweekId: number;
  firstGameweekId: number;
  currentGameweekId: number;
  onChange: (gameweekId: number) => void;
}

export function GameweekStepper({
  gameweekId,
  firstGameweekId,
  currentGameweekId,
  onChange,
}: GameweekStepperProps): ReactElement {
  return (
    <Card isPadded={false} contentStyle={styles.row}>
      <IconButton
        variant="plain"
        icon="chevron-left"
        accessibilityLabel="Previous gameweek"
        isDisabled={gameweekId <= firstGameweekId}
        onPress={() => onChange(gameweekId - 1)}
      />
      <AppText variant="subheading">{`GW ${gameweekId}`}</AppText>
      <IconButton
        variant="plain"
        icon="chevron-right"
        accessibilityLabel="Next gameweek"
        onPress={() => onChange(gameweekId + 1)}
      />
      <TextButton
        label={`Back to GW ${currentGameweekId}`}
        onPress={() => onChange(currentGameweekId)}
        style={styles.reset}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: GAPS.lg },
  reset: { marginLeft: 'auto' },
});
