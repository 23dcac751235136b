import { buildWidgetSummary, type WidgetInput } from '@/lib/domain/widget/widgetSummary';
import type { WidgetSummary } from '@/types/widget';

import { APPEARANCE, createAppearances, createObservation, KICKOFF_MS } from './feedRecords';
import { createGame } from './records';
import { createFollowedTeam } from './storedData';

const liveObservation = createObservation(
  { ...createAppearances(9), 10: [APPEARANCE, ['goals', 1, 4]] },
  {
    fixture: {
      homeScore: 1,
      awayScore: 0,
      stats: { bps: [{ playerId: 10, value: 30, isHome: true }] },
    },
  },
);
const finalObservation = createObservation(createAppearances(), {
  fixture: { hasEnded: true, isConfirmed: true },
});

/** Gameweek 1 on Saturday at 12:30: 19 live and 25 projected points. */
export function createWidgetSummary(overrides: Partial<WidgetInput> = {}): WidgetSummary {
  return buildWidgetSummary({
    team: createFollowedTeam(1001),
    game: createGame(),
    ...liveObservation,
    isConfirmed: false,
    updatedAtMs: KICKOFF_MS,
    nowMs: KICKOFF_MS,
    ...overrides,
  });
}

export const WIDGET_SUMMARIES = {
  live: createWidgetSummary(),
  betweenGameweeks: createWidgetSummary({ ...finalObservation, isConfirmed: true }),
  preseason: createWidgetSummary({
    game: createGame({}, 0),
    score: undefined,
    nowMs: KICKOFF_MS - 2 * 60 * 60 * 1000,
  }),
  seasonEnd: createWidgetSummary({
    ...finalObservation,
    game: createGame({}, 38),
    isConfirmed: true,
  }),
  noTeam: createWidgetSummary({ team: null }),
  notLoaded: createWidgetSummary({ score: undefined }),
  newSeason: createWidgetSummary({ team: createFollowedTeam(1001, 2025) }),
};

/** The texts that a widget with, or without, room for the lineup must contain. */
export function listExpectedTexts(summary: WidgetSummary, hasLineup: boolean): string[] {
  const { headline, detail, captain, updatedText, lineup, matches } = summary;
  const sizeTexts = hasLineup
    ? [
        ...lineup.flatMap(({ name, points }) => [name, points]),
        ...matches.flatMap(({ score, minute }) => [score, minute]),
      ]
    : [captain];
  return [headline, detail, updatedText, ...sizeTexts].filter(Boolean);
}
