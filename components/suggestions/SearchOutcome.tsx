import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PercentageRing } from '@/components/ui/PercentageRing';
import { SheetList } from '@/components/ui/SheetList';
import { GAPS } from '@/constants/tokens';
import type { SearchStatus } from '@/hooks/suggestions/useSuggestions';
import type { TransferChip } from '@/lib/domain/squad/chips';
import type { Suggestion } from '@/lib/domain/suggestions/suggestPlans';

import { formatMethodNote } from './describeSuggestion';
import { SuggestionCard } from './SuggestionCard';

const RING_SIZE = 72;

interface SearchOutcomeProps {
  status: SearchStatus;
  chip: TransferChip | null;
  onCancel: () => void;
  onRestart: () => void;
  onSelect: (suggestion: Suggestion) => void;
}

export function SearchOutcome({
  status,
  chip,
  onCancel,
  onRestart,
  onSelect,
}: SearchOutcomeProps): ReactElement {
  if (status.phase === 'searching') {
    return (
      <View style={styles.progress}>
        <View
          accessible
          role="progressbar"
          accessibilityLabel="Search progress"
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={status.progressPct}
          style={styles.ring}
        >
          <PercentageRing progressPct={status.progressPct} size={RING_SIZE} />
        </View>
        <AppText variant="heading" role="heading" align="center">
          Finding your best plans
        </AppText>
        <AppText tone="muted" align="center">
          Comparing the moves you can afford.
        </AppText>
        <Button
          isCompact
          variant="secondary"
          label="Cancel"
          onPress={onCancel}
          style={styles.cancelButton}
        />
      </View>
    );
  }
  if (status.phase === 'cancelled') {
    return (
      <EmptyState
        icon="wand-magic-sparkles"
        tone="neutral"
        title="Search cancelled"
        message="Your plans haven’t changed."
        action={{ label: 'Search again', onPress: onRestart }}
      />
    );
  }
  if (status.phase === 'failed') {
    return (
      <EmptyState
        icon="triangle-exclamation"
        tone="error"
        title="Couldn’t finish the search"
        message="Refresh Transfers, then try again."
        action={{ label: 'Try again', onPress: onRestart }}
      />
    );
  }
  if (status.suggestions.length === 0) {
    return (
      <EmptyState
        icon="hourglass-half"
        tone="warning"
        title="The deadline has passed"
        message="Suggestions are back once the game has opened the next gameweek."
      />
    );
  }
  return (
    <SheetList
      data={status.suggestions}
      keyExtractor={(_, index) => `${index}`}
      renderItem={({ item, index }) => (
        <SuggestionCard
          suggestion={item}
          rank={index + 1}
          searchedChip={chip}
          onSelect={() => onSelect(item)}
        />
      )}
      ListFooterComponent={
        <AppText variant="caption" tone="muted" align="center">
          {status.suggestions.length === 1 && 'No transfer you can make now adds points. '}
          {formatMethodNote(chip)}
        </AppText>
      }
    />
  );
}

const styles = StyleSheet.create({
  progress: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAPS.xs,
    paddingTop: GAPS.xl,
    paddingBottom: GAPS.xxxl,
  },
  ring: { marginBottom: GAPS.md },
  cancelButton: { marginTop: GAPS.lg, paddingHorizontal: GAPS.xl },
});
