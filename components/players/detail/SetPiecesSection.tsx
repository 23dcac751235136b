import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { formatOrdinal } from '@/lib/format/numbers';
import type { Player } from '@/types/player';

import { DetailLine } from './DetailLine';

/** Renders nothing for a player who takes no set pieces. */
export function SetPiecesSection({ player }: { player: Player }): ReactElement | null {
  const duties = [
    { label: 'Penalties', order: player.penaltyOrder },
    { label: 'Direct free kicks', order: player.freeKickOrder },
    { label: 'Corners and indirect free kicks', order: player.cornerOrder },
  ];
  if (duties.every(({ order }) => order === null)) return null;
  return (
    <>
      <SectionHeader label="Set pieces" trailingText="Order at the club" />
      <Card>
        {duties.map(
          ({ label, order }) =>
            order !== null && <DetailLine key={label} label={label} value={formatOrdinal(order)} />,
        )}
      </Card>
    </>
  );
}
