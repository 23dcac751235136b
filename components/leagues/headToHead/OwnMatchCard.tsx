import { useMemo, type ReactElement } from 'react';

import { ConnectionNotice } from '@/components/shell/ConnectionNotice';
import { NoticeBar } from '@/components/ui/NoticeBar';
import { useChances } from '@/hooks/advice/useChances';
import type { HeadToHeadTable } from '@/hooks/leagues/useHeadToHeadTable';
import type { DataStatus } from '@/hooks/useDataStatus';
import { useActiveTeam, useGame } from '@/hooks/useGame';
import {
  estimateRemainingAveragePoints,
  listMatchTeams,
} from '@/lib/domain/leagues/simulatedTeams';
import { formatChance } from '@/lib/format/chances';
import { ESTIMATE_NOTICE } from '@/lib/format/labels';
import type { LiveMatch } from '@/types/leagueTable';

import { VersusCard } from '../VersusCard';

interface OwnMatchCardProps {
  match: LiveMatch;
  table: HeadToHeadTable;
  status: DataStatus;
}

export function OwnMatchCard({ match, table, status }: OwnMatchCardProps): ReactElement {
  const game = useGame();
  const { entryId } = useActiveTeam();
  const { picks, scoreIndex } = table;
  const { index, isConfirmed } = scoreIndex;
  const teams = useMemo(
    () =>
      index && match.isScored && !isConfirmed
        ? listMatchTeams(match, picks, estimateRemainingAveragePoints(game, index))
        : undefined,
    [match, picks, game, index, isConfirmed],
  );
  const chances = useChances(teams, index);
  const chance = chances?.byEntryId.get(entryId);

  return (
    <VersusCard
      sides={match.sides}
      footer={
        <>
          {!isConfirmed && (
            <NoticeBar
              variant="strip"
              message={ESTIMATE_NOTICE}
              trailingText={
                chances &&
                chance &&
                `${formatChance(chance.aheadProbability, chances.isSettled)} to win`
              }
            />
          )}
          <ConnectionNotice variant="strip" status={status} />
        </>
      }
    />
  );
}
