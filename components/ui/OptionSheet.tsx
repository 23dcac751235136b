import type { ReactElement, ReactNode } from 'react';

import { ListRow } from './ListRow';
import { RowGroup } from './RowGroup';
import { Sheet } from './Sheet';

interface Option<Value> {
  value: Value;
  label: string;
  subtitle?: string;
  icon?: string;
  leading?: ReactNode;
  isDisabled?: boolean;
}

interface OptionSheetProps<Value> {
  isOpen: boolean;
  /** Also called after `onChange`. */
  onClose: () => void;
  title: string;
  overline?: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  footer?: ReactNode;
}

export function OptionSheet<Value extends string | number | null>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  function selectValue(selectedValue: Value): void {
    onChange(selectedValue);
    sheetProps.onClose();
  }

  return (
    <Sheet {...sheetProps}>
      <RowGroup>
        {options.map(({ value: optionValue, label, ...rowProps }) => (
          <ListRow
            key={String(optionValue)}
            {...rowProps}
            title={label}
            isChecked={optionValue === value}
            onPress={() => selectValue(optionValue)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
