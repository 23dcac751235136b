import type { WhatIfEvent } from '@/types/simulation';

interface EventLabels {
  kind: WhatIfEvent['kind'];
  buttonLabel: string;
}

export const WHAT_IF_BUTTONS: EventLabels[] = [
  { kind: 'goal', buttonLabel: 'Goal' },
  { kind: 'assist', buttonLabel: 'Assist' },
  { kind: 'cleanSheetLost', buttonLabel: 'Lose CS' },
];

const EVENT_PHRASES: Record<WhatIfEvent['kind'], string> = {
  goal: 'scores',
  assist: 'assists',
  cleanSheetLost: 'loses his clean sheet',
};

export function describeWhatIfEvent(playerName: string, kind: WhatIfEvent['kind']): string {
  return `${playerName} ${EVENT_PHRASES[kind]}`;
}
