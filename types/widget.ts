export interface WidgetPlayer {
  /** With its marks, such as "Afolabi (C)". */
  name: string;
  points: string;
  isPlaying: boolean;
}

export interface WidgetMatch {
  /** "MCI 2–1 LIV" */
  score: string;
  minute: string;
}

/**
 * Everything that a widget of any size draws, as final text. An absent text is an empty string:
 * iOS stores the summary in a property list, which cannot hold null.
 */
export interface WidgetSummary {
  kind: 'score' | 'deadline' | 'prompt';
  /** The deep link that a tap opens. */
  url: string;
  overline: string;
  teamName: string;
  isLive: boolean;
  /** The live points, the deadline or the prompt's title. */
  headline: string;
  detail: string;
  isDetailEstimate: boolean;
  captain: string;
  updatedText: string;
  /** The players whose points count, goalkeeper first. */
  lineup: WidgetPlayer[];
  /** Matches in play, those of the lineup first. */
  matches: WidgetMatch[];
  accessibilityLabel: string;
}
