import { useState, type ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { useRuntime } from '@/hooks/useRuntime';
import { formatByteCount } from '@/lib/format/numbers';

export function ClearCacheRow(): ReactElement {
  const { recordCache, serverData } = useRuntime();
  const [isConfirming, setIsConfirming] = useState(false);
  const [sizeText, setSizeText] = useState(() => {
    const size = recordCache.getSize();
    return size === 0 ? 'Empty' : formatByteCount(size);
  });

  function clearCache(): void {
    void serverData.remove(() => true);
    setSizeText('Cleared');
    setIsConfirming(false);
  }

  return (
    <>
      <ListRow
        icon="broom"
        title="Clear cache"
        value={sizeText}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        onConfirm={clearCache}
        overline="Settings"
        title="Clear the cache?"
        message="Scores, players and tables will be downloaded again. Your teams, plans and settings stay."
        confirmLabel="Clear"
      />
    </>
  );
}
