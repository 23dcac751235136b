import type { ReactElement } from 'react';

import { ClubFilterChip } from '@/components/players/ClubFilterChip';
import { PriceSlider } from '@/components/players/PriceSlider';
import { SliderRow } from '@/components/stats/SliderRow';
import { ChipRow } from '@/components/ui/ChipRow';
import { FilterChip } from '@/components/ui/FilterChip';
import type { PlayerFilter } from '@/lib/domain/players/playerFilter';
import { POSITION_LABELS } from '@/lib/format/labels';
import { POSITIONS } from '@/types/player';

interface PlayerFiltersProps {
  filter: PlayerFilter;
  onChange: (changes: Partial<PlayerFilter>) => void;
  isWatchlistOnly: boolean;
  onWatchlistToggle: () => void;
}

export function PlayerFilters({
  filter,
  onChange,
  isWatchlistOnly,
  onWatchlistToggle,
}: PlayerFiltersProps): ReactElement {
  return (
    <>
      <ChipRow>
        <FilterChip
          label="All"
          accessibilityLabel="All positions"
          isSelected={filter.position === null}
          onPress={() => onChange({ position: null })}
        />
        {POSITIONS.map((position) => (
          <FilterChip
            key={position}
            label={position}
            accessibilityLabel={`${POSITION_LABELS[position]}s`}
            isSelected={filter.position === position}
            onPress={() => onChange({ position })}
          />
        ))}
        <ClubFilterChip clubId={filter.clubId} onChange={(clubId) => onChange({ clubId })} />
      </ChipRow>
      <SliderRow
        chip={
          <FilterChip
            label="Watchlist"
            icon="star"
            isSelected={isWatchlistOnly}
            onPress={onWatchlistToggle}
          />
        }
      >
        <PriceSlider
          maxPriceTenths={filter.maxPriceTenths}
          onChange={(maxPriceTenths) => onChange({ maxPriceTenths })}
        />
      </SliderRow>
    </>
  );
}
