import { useIsFocused } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';

import { ClubFilterChip } from '@/components/players/ClubFilterChip';
import { PriceSlider } from '@/components/players/PriceSlider';
import { ChipRow } from '@/components/ui/ChipRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { FilterChip } from '@/components/ui/FilterChip';
import { GroupedRow } from '@/components/ui/GroupedRow';
import { SearchField } from '@/components/ui/SearchField';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Sheet } from '@/components/ui/Sheet';
import { SheetList } from '@/components/ui/SheetList';
import { usePlayerFilter } from '@/hooks/stats/usePlayerFilter';
import { useGame } from '@/hooks/useGame';
import type { ClubSchedule } from '@/lib/domain/fixtures/clubSchedule';
import { listCandidates, listOwnedGameweeks } from '@/lib/domain/plans/candidates';
import type { StepEvaluation } from '@/lib/domain/plans/evaluatePlan';
import { sortPlayers } from '@/lib/domain/players/playerSort';
import { getExpectedPoints } from '@/lib/domain/projections/projections';
import { isClubFull } from '@/lib/domain/squad/clubLimit';
import { formatGameweekRange, POSITION_LABELS } from '@/lib/format/labels';
import { formatPrice } from '@/lib/format/numbers';
import type { Player } from '@/types/player';
import type { Projections } from '@/types/projection';

import { describeShortfall } from './describePlan';
import { PickerRow } from './PickerRow';
import { getSortValue, PICKER_SORTS, type PickerSort } from './pickerSorts';
import { listFixtureGameweeks } from './upcomingFixtures';

interface PlayerPickerProps {
  step: StepEvaluation;
  /** One of `step.vacantIds`. */
  outPlayer: Player;
  schedule: ClubSchedule | undefined;
  projections: Projections | undefined;
  onPick: (inId: number) => void;
  onClose: () => void;
}

/** Hides while Player Detail is on top, and returns with its search and filters. */
export function PlayerPicker({
  step,
  outPlayer: { name, position },
  schedule,
  projections,
  onPick,
  onClose,
}: PlayerPickerProps): ReactElement {
  const game = useGame();
  const isFocused = useIsFocused();
  const [sort, setSort] = useState<PickerSort>('expectedPoints');
  const { budgetTenths } = step;
  const candidates = useMemo(() => listCandidates(game, step, position), [game, step, position]);
  const { criteria, matchingPlayers, updateCriteria } = usePlayerFilter(candidates, {
    maxPriceTenths: Math.max(0, budgetTenths),
  });
  const fixtureGameweeks = useMemo(
    () => listFixtureGameweeks(game, step.gameweek),
    [game, step.gameweek],
  );
  const pointsGameweeks = listOwnedGameweeks(step, projections?.gameweekIds ?? []);

  function sumExpectedPoints({ id }: Player): number | null {
    if (!projections) return null;
    return pointsGameweeks.reduce(
      (sum, gameweek) => sum + getExpectedPoints(projections, id, gameweek),
      0,
    );
  }

  const players = sortPlayers(matchingPlayers, (player) =>
    getSortValue(sort, player, sumExpectedPoints(player)),
  );
  const budgetText =
    budgetTenths < 0 ? describeShortfall(-budgetTenths) : `up to ${formatPrice(budgetTenths)}`;
  const pointsText = projections && `Estimated points, ${formatGameweekRange(pointsGameweeks)}`;

  return (
    <Sheet
      isOpen={isFocused}
      onClose={onClose}
      size="tall"
      overline={`${POSITION_LABELS[position]}s · ${budgetText}`}
      title={`Replace ${name}`}
    >
      <SearchField
        placeholder="Search players"
        value={criteria.searchText}
        onChangeText={(searchText) => updateCriteria({ searchText })}
      />
      <PriceSlider
        maxPriceTenths={criteria.maxPriceTenths}
        onChange={(maxPriceTenths) => updateCriteria({ maxPriceTenths })}
      />
      <ChipRow>
        {PICKER_SORTS.map((option) => (
          <FilterChip
            key={option.sort}
            label={option.label}
            accessibilityLabel={`Sort by ${option.label}`}
            isSelected={option.sort === sort}
            onPress={() => setSort(option.sort)}
          />
        ))}
        <ClubFilterChip
          clubId={criteria.clubId}
          onChange={(clubId) => updateCriteria({ clubId })}
        />
      </ChipRow>
      <SectionHeader
        label={`${players.length} found`}
        trailingText={sort === 'form' ? 'Form' : pointsText}
      />
      <SheetList
        // A new order or club starts from the top.
        key={`${sort}:${criteria.clubId}`}
        data={players}
        keyExtractor={({ id }) => String(id)}
        renderItem={({ item: player, index }) => (
          <GroupedRow isFirst={index === 0} isLast={index === players.length - 1}>
            <PickerRow
              player={player}
              sort={sort}
              expectedPoints={sumExpectedPoints(player)}
              schedule={schedule}
              gameweekIds={fixtureGameweeks}
              isClubFull={isClubFull(step.clubCounts, player.clubId)}
              onPick={onPick}
            />
          </GroupedRow>
        )}
        ListEmptyComponent={
          <EmptyState
            icon="magnifying-glass"
            tone="neutral"
            title="No players match"
            message="Try another name, club or price."
            action={
              criteria.maxPriceTenths === null
                ? undefined
                : {
                    label: 'Show all prices',
                    onPress: () => updateCriteria({ maxPriceTenths: null }),
                  }
            }
          />
        }
      />
    </Sheet>
  );
}
