import { useMemo } from 'react';

import { useGame } from '@/hooks/useGame';
import { useNowMs } from '@/hooks/useNowMs';
import { createPriceContext, type PriceContext } from '@/lib/domain/prices/pricePrediction';

export function usePriceContext(): PriceContext {
  const game = useGame();
  const nowMs = useNowMs();
  return useMemo(() => createPriceContext(game, nowMs), [game, nowMs]);
}
