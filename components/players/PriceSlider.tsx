import { useMemo, type ReactElement } from 'react';

import { LabeledSlider } from '@/components/ui/LabeledSlider';
import { useGame } from '@/hooks/useGame';
import { getPriceRange } from '@/lib/domain/players/playerFilter';
import { formatPrice } from '@/lib/format/numbers';

interface PriceSliderProps {
  /** Null is the upper end of the slider, which follows the most expensive player. */
  maxPriceTenths: number | null;
  onChange: (maxPriceTenths: number | null) => void;
}

export function PriceSlider({ maxPriceTenths, onChange }: PriceSliderProps): ReactElement {
  const { players } = useGame();
  const { minTenths, maxTenths } = useMemo(() => getPriceRange(players), [players]);
  const valueTenths = maxPriceTenths ?? maxTenths;
  return (
    <LabeledSlider
      label={`Max ${formatPrice(valueTenths)}`}
      accessibilityLabel="Maximum price"
      value={Math.min(Math.max(valueTenths, minTenths), maxTenths)}
      minimumValue={minTenths}
      maximumValue={maxTenths}
      onValueChange={(value) => onChange(value >= maxTenths ? null : Math.round(value))}
    />
  );
}
