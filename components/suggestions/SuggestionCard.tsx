import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Tag } from '@/components/ui/Tag';
import { GAPS, SIZES } from '@/constants/tokens';
import { createThemedStyles } from '@/hooks/useColorTheme';
import type { TransferChip } from '@/lib/domain/squad/chips';
import type { Suggestion } from '@/lib/domain/suggestions/suggestPlans';
import {
  formatDecimal,
  formatInteger,
  formatPrice,
  formatSignedNumber,
} from '@/lib/format/numbers';

import { formatSuggestionTitle } from './describeSuggestion';
import { LaterMoves } from './LaterMoves';
import { SuggestedMoveRow } from './SuggestedMoveRow';

interface SuggestionCardProps {
  suggestion: Suggestion;
  /** 1 for the best. */
  rank: number;
  searchedChip: TransferChip | null;
  onSelect: () => void;
}

export function SuggestionCard({
  suggestion,
  rank,
  searchedChip,
  onSelect,
}: SuggestionCardProps): ReactElement {
  const styles = useThemedStyles();
  const { evaluations, expectedPoints, expectedPointsGain, isBaseline } = suggestion;
  const [firstStep, ...laterSteps] = evaluations;
  const pointsCost = firstStep?.transferPointsCost ?? 0;
  const title = formatSuggestionTitle(suggestion, searchedChip);
  const isBest = rank === 1;

  return (
    <Card isPadded={false} isSelected={isBest} style={styles.card}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <View style={styles.titleRow}>
            <AppText variant="subheading" role="heading">
              {title}
            </AppText>
            {isBest && <Tag label="Best" />}
            {pointsCost > 0 && <Tag label={`${formatInteger(-pointsCost)} hit`} tone="error" />}
          </View>
          <AppText variant="caption" tone="muted">
            <AppText variant="captionStrong" tone="warning">
              {`${formatDecimal(expectedPoints, 1)} expected pts`}
            </AppText>
            {` · Bank ${formatPrice(firstStep?.budgetTenths ?? 0)}`}
          </AppText>
        </View>
        {!isBaseline && (
          <View accessible style={styles.gain}>
            <AppText variant="numberMedium" tone="warning">
              {formatSignedNumber(expectedPointsGain, 1)}
            </AppText>
            <AppText variant="micro" tone="muted">
              vs saving
            </AppText>
          </View>
        )}
      </View>
      {firstStep?.moves.map((move) => (
        <View key={move.outId} style={styles.divided}>
          <SuggestedMoveRow move={move} />
        </View>
      ))}
      {evaluations.some(({ transferCount }) => transferCount > 0) && (
        <View style={[styles.divided, styles.footer]}>
          <LaterMoves steps={laterSteps} />
          <Button
            isCompact
            variant={isBest ? 'primary' : 'secondary'}
            label="Use this plan"
            accessibilityLabel={`Use this plan, option ${rank}: ${title}`}
            onPress={onSelect}
          />
        </View>
      )}
    </Card>
  );
}

const useThemedStyles = createThemedStyles(({ colors }) => ({
  card: { marginBottom: GAPS.md },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAPS.md,
    paddingHorizontal: GAPS.lg,
    paddingVertical: GAPS.md,
  },
  titles: { flex: 1, gap: GAPS.xxs },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: GAPS.sm },
  gain: { alignItems: 'flex-end' },
  divided: { borderTopWidth: SIZES.border, borderTopColor: colors.outline },
  footer: { gap: GAPS.md, paddingHorizontal: GAPS.lg, paddingVertical: GAPS.md },
}));
