import { useState, type ReactElement } from 'react';

import { STAT_DESCRIPTIONS, type StatDescription } from '@/components/players/statDescriptions';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Tag } from '@/components/ui/Tag';
import { useRuntime } from '@/hooks/useRuntime';
import { STAT_IDS, type StatId } from '@/lib/domain/players/playerStats';
import { formatCount } from '@/lib/format/numbers';
import { setColumnVisible } from '@/lib/stats/columns';

function describeHeading({ name, label }: StatDescription): string | undefined {
  return label === name ? undefined : label;
}

/** Opens the sheet in which the user chooses the table's columns. */
export function ColumnsButton({ columns }: { columns: readonly StatId[] }): ReactElement {
  const runtime = useRuntime();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="table-columns"
        accessibilityLabel="Choose columns"
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Columns"
        overline={`${formatCount(columns.length, 'column')} shown`}
      >
        <RowGroup>
          {STAT_IDS.map((statId) => {
            const description = STAT_DESCRIPTIONS[statId];
            const isVisible = columns.includes(statId);
            return (
              <ListRow
                key={statId}
                title={description.name}
                value={description.isEstimate ? undefined : describeHeading(description)}
                trailing={description.isEstimate && <Tag label="Estimate" tone="warning" />}
                isDisabled={isVisible && columns.length === 1}
                toggle={{
                  isOn: isVisible,
                  onChange: (isOn) => setColumnVisible(runtime, statId, isOn),
                }}
              />
            );
          })}
        </RowGroup>
      </Sheet>
    </>
  );
}
