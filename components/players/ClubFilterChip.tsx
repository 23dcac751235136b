import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { FilterChip } from '@/components/ui/FilterChip';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { Shirt } from '@/components/ui/Shirt';
import { SIZES } from '@/constants/tokens';
import { useGame } from '@/hooks/useGame';
import { getClub } from '@/lib/domain/game/gameIndex';

interface ClubFilterChipProps {
  /** Null means every club. */
  clubId: number | null;
  onChange: (clubId: number | null) => void;
}

/** A chip that opens the list of clubs. */
export function ClubFilterChip({ clubId, onChange }: ClubFilterChipProps): ReactElement {
  const game = useGame();
  const [isOpen, setIsOpen] = useState(false);
  const club = clubId === null ? null : getClub(game, clubId);
  const clubOptions = game.clubs.map(({ id, name, shortName }) => ({
    value: id,
    label: name,
    leading: <Shirt clubShortName={shortName} size={SIZES.shirtSmall} />,
  }));

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <FilterChip
        hasMenu
        label={club?.shortName ?? 'Club'}
        accessibilityLabel={`Club: ${club?.name ?? 'all clubs'}`}
        isSelected={club !== null}
        onPress={openSheet}
      />
      <OptionSheet<number | null>
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Club"
        options={[{ value: null, label: 'All clubs', icon: 'shield-halved' }, ...clubOptions]}
        value={clubId}
        onChange={onChange}
      />
    </>
  );
}
