import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import type { Player } from '@/types/player';

export function AddToPlanButton({ player }: { player: Player }): ReactElement {
  return (
    <Button
      label="Add to plan"
      isDisabled={!player.isSelectable}
      onPress={() => router.navigate('/transfers')}
    />
  );
}
