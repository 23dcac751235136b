// VoiceOver honours `accessibilityViewIsModal`. TalkBack has no equivalent, so every layer below the
// top sheet hides itself.
import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useEffect, useId, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

/** The IDs of the presented sheets, from the lowest to the top one. */
const useSheetIds = create<string[]>(() => []);

/** Presents sheets above `children`. */
export function SheetProvider({ children }: PropsWithChildren): ReactElement {
  const isCovered = useSheetIds((sheetIds) => sheetIds.length > 0);
  return (
    <BottomSheetModalProvider>
      <View
        // A collapsable view would reparent the native screens each time that `isCovered` changes.
        collapsable={false}
        importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
        style={styles.screens}
      >
        {children}
      </View>
    </BottomSheetModalProvider>
  );
}

/** The full-screen layer of one sheet and its backdrop. */
export function SheetContainer({ children }: PropsWithChildren): ReactElement {
  const sheetId = useId();
  const isCovered = useSheetIds((sheetIds) => sheetIds.slice(0, -1).includes(sheetId));

  useEffect(() => {
    useSheetIds.setState((sheetIds) => [...sheetIds, sheetId], true);
    return () => useSheetIds.setState((sheetIds) => sheetIds.filter((id) => id !== sheetId), true);
  }, [sheetId]);

  return (
    <View
      // React Native's View ignores `aria-modal`.
      accessibilityViewIsModal={!isCovered}
      collapsable={false}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={styles.sheet}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
  sheet: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});
