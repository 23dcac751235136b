import { Fragment, type ReactElement } from 'react';

import { SectionFallback } from '@/components/shell/SectionFallback';
import { Card } from '@/components/ui/Card';
import { MessageCard } from '@/components/ui/MessageCard';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useDataStatus } from '@/hooks/useDataStatus';
import { useGame } from '@/hooks/useGame';
import { useNowMs } from '@/hooks/useNowMs';
import { useScoreIndex } from '@/hooks/useScoreIndex';
import { getClub } from '@/lib/domain/game/gameIndex';
import {
  listFixtureBreakdowns,
  type FixtureBreakdown,
} from '@/lib/domain/players/fixtureBreakdown';
import { formatInteger, formatSignedNumber } from '@/lib/format/numbers';
import { formatPointsLine } from '@/lib/format/pointsLines';
import { formatRelativeTime } from '@/lib/format/times';
import type { Fixture } from '@/types/fixture';
import type { GameIndex } from '@/types/game';

import { DetailLine } from './DetailLine';

const SKELETON_HEIGHT = 120;

function describeFixture(game: GameIndex, fixture: Fixture, nowMs: number): string {
  const home = getClub(game, fixture.homeClubId).shortName;
  const away = getClub(game, fixture.awayClubId).shortName;
  if (fixture.hasStarted) {
    const progress = fixture.hasEnded ? 'Full time' : `${fixture.minutes}′`;
    return `${home} ${fixture.homeScore ?? 0} – ${fixture.awayScore ?? 0} ${away} · ${progress}`;
  }
  const kickoff =
    fixture.kickoffMs === null ? '' : ` · ${formatRelativeTime(fixture.kickoffMs, nowMs)}`;
  return `${home} v ${away}${kickoff}`;
}

function describeAbsence({ hasStarted, hasEnded }: Fixture): string {
  if (hasEnded) return 'Did not play';
  return hasStarted ? 'Not on the pitch yet' : 'Still to play';
}

function BreakdownCard({
  breakdown: { fixture, lines, bonus, totalPoints },
  isConfirmed,
}: {
  breakdown: FixtureBreakdown;
  isConfirmed: boolean;
}): ReactElement {
  if (lines.length === 0) {
    return <MessageCard message={describeAbsence(fixture)} />;
  }
  const isBonusProvisional = bonus > 0 && !isConfirmed;
  return (
    <Card>
      {lines.map(({ kind, value, points }, index) => (
        <DetailLine
          key={index}
          label={formatPointsLine(kind, value)}
          value={formatInteger(points)}
        />
      ))}
      {isBonusProvisional && (
        <DetailLine isEstimate label="Provisional bonus" value={formatSignedNumber(bonus)} />
      )}
      {bonus > 0 && isConfirmed && (
        <DetailLine label={formatPointsLine('bonus', bonus)} value={formatInteger(bonus)} />
      )}
      <DetailLine
        isTotal
        isEstimate={isBonusProvisional}
        label="Match total"
        value={formatInteger(totalPoints)}
      />
    </Card>
  );
}

/** The player's points in one gameweek, line by line for each fixture. */
export function GameweekSection({
  playerId,
  gameweekId,
}: {
  playerId: number;
  gameweekId: number;
}): ReactElement {
  const game = useGame();
  const nowMs = useNowMs();
  const { index, isConfirmed, results } = useScoreIndex(gameweekId);
  const status = useDataStatus(results);
  const label = `Gameweek ${gameweekId}`;
  const breakdowns = index ? listFixtureBreakdowns(index, playerId) : [];

  if (breakdowns.length === 0) {
    return (
      <>
        <SectionHeader label={label} />
        {index ? (
          <MessageCard message="No match this gameweek" />
        ) : (
          <SectionFallback
            status={status}
            subject="Gameweek points"
            skeletonHeight={SKELETON_HEIGHT}
          />
        )}
      </>
    );
  }
  return (
    <>
      {breakdowns.map((breakdown, matchIndex) => (
        <Fragment key={breakdown.fixture.id}>
          <SectionHeader
            label={breakdowns.length > 1 ? `GW ${gameweekId} · Match ${matchIndex + 1}` : label}
            trailingText={describeFixture(game, breakdown.fixture, nowMs)}
          />
          <BreakdownCard breakdown={breakdown} isConfirmed={isConfirmed} />
        </Fragment>
      ))}
    </>
  );
}
