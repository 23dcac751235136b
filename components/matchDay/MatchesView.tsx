import type { ReactElement } from 'react';

import type { GameweekScore, ScoreIndex } from '@/types/score';

export function MatchesView(_props: {
  index: ScoreIndex;
  score: GameweekScore | null;
  isConfirmed: boolean;
}): ReactElement | null {
  return null;
}
