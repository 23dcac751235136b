import type { MatchDay } from '@/lib/matchDay/matchDay';
import type { WidgetSummary } from '@/types/widget';

// Implemented by homeScreenWidget.ios.ts and homeScreenWidget.android.ts.

/** Draws `summary` on every widget on the home screen. */
export function publishWidgetSummary(summary: WidgetSummary): Promise<void>;

/** Answers the system's requests to draw a widget. Call it at module scope. */
export function registerWidgetHandler(matchDay: MatchDay): void;
