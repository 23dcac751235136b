import type { DetailedFixture } from './fixture';
import type { Player } from './player';

export interface MatchPlayer {
  player: Player;
  isOwned: boolean;
}

export type IncidentKind = Exclude<keyof DetailedFixture['stats'], 'bps' | 'defensiveActions'>;

export interface MatchIncident extends MatchPlayer {
  kind: IncidentKind;
  count: number;
  /** The side under which it is listed. An own goal is listed under the side that it counts for. */
  isHome: boolean;
}

export interface BonusContender extends MatchPlayer {
  bps: number;
  bonus: number;
}

export interface DefensiveContender extends MatchPlayer {
  actionCount: number;
  threshold: number;
}

export interface MatchDetails {
  incidents: MatchIncident[];
  /** Highest BPS first. */
  bonusContenders: BonusContender[];
  /** Nearest to the threshold, or furthest beyond it, first. */
  defensiveContenders: DefensiveContender[];
}
