import { findNextGameweek } from '@/lib/domain/game/gameweeks';
import type { ProjectionInputs } from '@/lib/domain/projections/projections';
import { listRecentGameweeks } from '@/lib/domain/projections/recentMinutes';

import type { Recording } from './recording';

/**
 * The inputs that the app has at the time of `recording`.
 *
 * @param liveRecording Supplies the live files, of which only the earlier gameweeks are read.
 */
export function readProjectionInputs(
  recording: Recording,
  liveRecording: Recording = recording,
): ProjectionInputs {
  const game = recording.readGame();
  const fixtures = recording.readFixtures();
  const recordedGameweeks = liveRecording.listLiveGameweeks();
  return {
    game,
    fixtures,
    liveGameweeks: listRecentGameweeks(game, fixtures)
      .filter((gameweek) => recordedGameweeks.includes(gameweek))
      .map((gameweek) => liveRecording.readLiveGameweek(gameweek)),
    firstGameweek: findNextGameweek(game)?.id ?? Infinity,
  };
}
