import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { z } from 'zod';

import { setActiveTeam } from '@/lib/teams/teamActions';

import { useGame } from './useGame';
import { useRuntime } from './useRuntime';

const parametersSchema = z.object({
  view: z.enum(['pitch', 'matches', 'feed']).catch('pitch'),
  gameweek: z.coerce.number().int().positive().catch(Infinity),
  teamId: z.string().catch(''),
});
export type LiveView = z.infer<typeof parametersSchema>['view'];

interface LiveSelection {
  view: LiveView;
  /** Null in preseason. */
  gameweekId: number | null;
  selectView: (view: LiveView) => void;
  selectGameweek: (gameweekId: number) => void;
}

/** What Live shows. It is held in the route, so a widget or notification can link to `/?teamId=…&view=feed`. */
export function useLiveSelection(): LiveSelection {
  const runtime = useRuntime();
  const navigation = useNavigation<{ setParams: (parameters: object) => void }>();
  const { currentGameweek } = useGame();
  const { view, gameweek, teamId } = parametersSchema.parse(useLocalSearchParams());

  useEffect(() => {
    if (teamId === '') return;
    setActiveTeam(runtime, teamId);
    navigation.setParams({ teamId: undefined, gameweek: undefined });
  }, [runtime, navigation, teamId]);

  return {
    view,
    gameweekId: currentGameweek && Math.min(gameweek, currentGameweek.id),
    selectView: (nextView) => navigation.setParams({ view: nextView }),
    // The current gameweek is not stored, so that Live moves on with the game.
    selectGameweek: (id) =>
      navigation.setParams({ gameweek: id === currentGameweek?.id ? undefined : String(id) }),
  };
}
