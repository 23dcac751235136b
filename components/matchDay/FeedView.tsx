import type { ReactElement } from 'react';

import type { GameweekScore } from '@/types/score';

export function FeedView(_props: { score: GameweekScore }): ReactElement | null {
  return null;
}
