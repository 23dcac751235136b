import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GAPS } from '@/constants/tokens';

import { AppText } from './AppText';
import { InputBox, type InputBoxProps } from './InputBox';

interface TextFieldProps extends Omit<InputBoxProps, 'hasError'> {
  label: string;
  error?: string | null;
}

export function TextField({ label, error, ...inputProps }: TextFieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <AppText variant="overline" tone="muted">
        {label}
      </AppText>
      <InputBox accessibilityLabel={label} hasError={Boolean(error)} {...inputProps} />
      {error ? (
        <View aria-live="polite">
          <AppText variant="caption" tone="error" role="alert">
            {error}
          </AppText>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: GAPS.sm } });
