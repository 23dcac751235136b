import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Shirt } from '@/components/ui/Shirt';
import type { Tone } from '@/constants/colorThemes';
import { SIZES } from '@/constants/tokens';
import { useGame } from '@/hooks/useGame';
import { getClub } from '@/lib/domain/game/gameIndex';
import { isRetained } from '@/lib/domain/plans/candidates';
import type { StepEvaluation } from '@/lib/domain/plans/evaluatePlan';
import { listSquadPlayers } from '@/lib/domain/plans/planOutlook';
import { MAX_PLAYERS_PER_CLUB } from '@/lib/domain/squad/clubLimit';

import { CLUB_LIMIT_LABEL } from './describePlan';
import { StatButton } from './StatButton';

function getTone(playerCount: number): Tone {
  return playerCount > MAX_PLAYERS_PER_CLUB ? 'error' : 'default';
}

/** The club with the most players. It opens the counts of every club. */
export function ClubCountStat({ step }: { step: StepEvaluation }): ReactElement {
  const game = useGame();
  const [isOpen, setIsOpen] = useState(false);
  const players = listSquadPlayers(game, step).filter(({ id }) => isRetained(step, id));
  const rows = step.clubCounts.map(({ clubId, playerCount }) => ({
    club: getClub(game, clubId),
    playerCount,
    playerNames: players.filter((player) => player.clubId === clubId).map(({ name }) => name),
  }));
  const [largest] = rows;

  return (
    <>
      <StatButton
        label="Clubs"
        value={largest ? `${largest.club.shortName} ${largest.playerCount}` : '–'}
        accessibilityLabel={`Clubs: ${largest ? `${largest.playerCount} from ${largest.club.name}` : 'none'}`}
        tone={getTone(largest?.playerCount ?? 0)}
        isDisabled={!largest}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        overline={`Gameweek ${step.gameweek} · ${CLUB_LIMIT_LABEL}`}
        title="Players by club"
      >
        <RowGroup>
          {rows.map(({ club, playerCount, playerNames }) => (
            <ListRow
              key={club.id}
              title={club.name}
              subtitle={playerNames.join(', ')}
              accessibilityLabel={`${club.name}, ${playerCount}: ${playerNames.join(', ')}`}
              leading={<Shirt clubShortName={club.shortName} size={SIZES.shirt} />}
              trailing={
                <AppText variant="number" tone={getTone(playerCount)}>
                  {playerCount}
                </AppText>
              }
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
