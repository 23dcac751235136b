import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputBox } from './InputBox';

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
  accessibilityLabel?: string;
}

export function SearchField({
  value,
  onChangeText,
  placeholder,
  accessibilityLabel = placeholder,
}: SearchFieldProps): ReactElement {
  return (
    <InputBox
      isCompact
      role="searchbox"
      accessibilityLabel={accessibilityLabel}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      leading={<Icon name="magnifying-glass" />}
      trailing={
        value !== '' && (
          <IconButton
            variant="plain"
            icon="circle-xmark"
            accessibilityLabel="Clear search"
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}
