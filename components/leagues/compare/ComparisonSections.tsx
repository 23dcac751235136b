import type { ReactElement } from 'react';

import { MessageCard } from '@/components/ui/MessageCard';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { compareTeams, listPicksToPlay } from '@/lib/domain/leagues/teamComparison';
import { sumPoints } from '@/lib/domain/sums';
import { formatInteger } from '@/lib/format/numbers';
import type { GameweekScore } from '@/types/score';

import { OpposedPickRows, SharedPickRows } from './ComparedPickRows';

interface ComparisonSectionsProps {
  firstScore: GameweekScore;
  secondScore: GameweekScore;
  firstName: string;
  secondName: string;
}

export function ComparisonSections({
  firstScore,
  secondScore,
  ...names
}: ComparisonSectionsProps): ReactElement {
  const { shared, firstOnly, secondOnly } = compareTeams(firstScore, secondScore);
  const firstToPlay = listPicksToPlay(firstScore);
  const secondToPlay = listPicksToPlay(secondScore);
  return (
    <>
      <SectionHeader
        label="Different picks"
        trailingText={`${formatInteger(sumPoints(firstOnly))} – ${formatInteger(sumPoints(secondOnly))}`}
      />
      {firstOnly.length + secondOnly.length > 0 ? (
        <OpposedPickRows firstPicks={firstOnly} secondPicks={secondOnly} {...names} />
      ) : (
        <MessageCard message="Both teams have the same players and captain." />
      )}
      <SectionHeader
        label="Shared picks"
        trailingText={`${formatInteger(sumPoints(shared))} each`}
      />
      {shared.length > 0 ? (
        <SharedPickRows picks={shared} />
      ) : (
        <MessageCard message="No player counts the same for both teams." />
      )}
      {firstToPlay.length + secondToPlay.length > 0 && (
        <>
          <SectionHeader
            label="Still to play"
            trailingText={`${firstToPlay.length} – ${secondToPlay.length}`}
          />
          <OpposedPickRows firstPicks={firstToPlay} secondPicks={secondToPlay} {...names} />
        </>
      )}
    </>
  );
}
