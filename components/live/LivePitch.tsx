import type { ReactElement } from 'react';

import { Pitch } from '@/components/pitch/Pitch';
import { PitchCard } from '@/components/pitch/PitchCard';
import { SubstitutionArrows } from '@/components/pitch/SubstitutionArrows';
import { openPlayerDetail } from '@/components/shell/navigation';
import { useGame } from '@/hooks/useGame';
import { useNowMs } from '@/hooks/useNowMs';
import { STARTER_COUNT } from '@/lib/domain/squad/formation';
import { POSITIONS } from '@/types/player';
import type { GameweekScore, ScoreIndex } from '@/types/score';

import { describePick } from './describePick';

interface LivePitchProps {
  score: GameweekScore;
  index: ScoreIndex;
  isConfirmed: boolean;
}

export function LivePitch({ score, index, isConfirmed }: LivePitchProps): ReactElement {
  const game = useGame();
  const nowMs = useNowMs();
  const context = { game, index, gameweekScore: score, isConfirmed, nowMs };
  const items = score.picks.flatMap((scoredPick) => {
    const player = game.playersById.get(scoredPick.pick.playerId);
    return player
      ? [
          {
            id: player.id,
            position: player.position,
            card: describePick(scoredPick, player, context),
          },
        ]
      : [];
  });
  const starters = items.slice(0, STARTER_COUNT);
  // After an official substitution the two players have already changed slots.
  const arrows = score.substitutions
    .filter(({ state }) => state !== 'official')
    .map(({ inId, outId, state }) => ({ inId, outId, isPending: state === 'pending' }));

  return (
    <Pitch
      rows={POSITIONS.map((position) => starters.filter((item) => item.position === position))}
      bench={items.slice(STARTER_COUNT)}
      renderCard={({ card }) => <PitchCard {...card} onPress={openPlayerDetail} />}
      renderOverlay={(layout) => <SubstitutionArrows layout={layout} substitutions={arrows} />}
    />
  );
}
