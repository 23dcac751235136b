import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { useState, type ReactElement, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { GAPS, MAX_FONT_SCALES, RADII, SIZES } from '@/constants/tokens';
import { TYPOGRAPHY } from '@/constants/typography';
import { createThemedStyles, useColorTheme } from '@/hooks/useColorTheme';

export interface InputBoxProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  leading?: ReactNode;
  trailing?: ReactNode;
  isMonospaced?: boolean;
  isCompact?: boolean;
  hasError?: boolean;
}

/** The bordered input of `TextField` and `SearchField`. It works on a screen and in a `Sheet`. */
export function InputBox({
  leading,
  trailing,
  isMonospaced = false,
  isCompact = false,
  hasError = false,
  ...inputProps
}: InputBoxProps): ReactElement {
  const styles = useThemedStyles();
  const theme = useColorTheme();
  const [isFocused, setIsFocused] = useState(false);
  const enclosingSheet = useBottomSheetInternal(true);
  const { fontFamily, fontSize } = isMonospaced ? TYPOGRAPHY.numberMedium : TYPOGRAPHY.body;

  // A sheet avoids the keyboard only while its keyboard state has a `target`.
  function setFocusTarget(target: number | undefined): void {
    setIsFocused(target !== undefined);
    enclosingSheet?.animatedKeyboardState.set((state) => ({ ...state, target }));
  }

  return (
    <View style={[styles.box, isFocused && styles.focused, hasError && styles.invalid]}>
      {leading}
      <TextInput
        keyboardAppearance={theme.name}
        maxFontSizeMultiplier={MAX_FONT_SCALES.prose}
        placeholderTextColor={theme.colors.onSurfaceVariant}
        selectionColor={theme.colors.primary}
        onFocus={(event) => setFocusTarget(event.nativeEvent.target)}
        onBlur={() => setFocusTarget(undefined)}
        style={[styles.input, isCompact && styles.compact, { fontFamily, fontSize }]}
        {...inputProps}
      />
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const useThemedStyles = createThemedStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAPS.sm,
    paddingLeft: GAPS.lg,
    backgroundColor: colors.surface,
    borderWidth: SIZES.border,
    borderColor: colors.outline,
    borderRadius: RADII.md,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.button - 2 * SIZES.border,
    padding: 0,
    color: colors.onSurface,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  compact: { minHeight: SIZES.touchTarget },
  trailing: { minWidth: SIZES.touchTarget, alignItems: 'center' },
}));
