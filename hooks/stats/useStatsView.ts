import { useLocalSearchParams, useNavigation } from 'expo-router';
import { z } from 'zod';

const parametersSchema = z.object({
  view: z.enum(['players', 'fixtures', 'prices']).catch('players'),
});
export type StatsView = z.infer<typeof parametersSchema>['view'];

/** What Stats shows. It is held in the route, so a notification can link to `/stats?view=prices`. */
export function useStatsView(): { view: StatsView; selectView: (view: StatsView) => void } {
  const navigation = useNavigation<{ setParams: (parameters: object) => void }>();
  const { view } = parametersSchema.parse(useLocalSearchParams());
  return { view, selectView: (nextView) => navigation.setParams({ view: nextView }) };
}
