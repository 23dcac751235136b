import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ComponentType, ReactElement } from 'react';
import { StyleSheet, type ScrollViewProps } from 'react-native';

import { GAPS } from '@/constants/tokens';

/** A `FlashList` for a tall `Sheet`, whose scrolling is coordinated with the sheet's pan gesture. */
export function SheetList<Item>(listProps: FlashListProps<Item>): ReactElement {
  return (
    <FlashList
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      renderScrollComponent={BottomSheetScrollView as ComponentType<ScrollViewProps>}
      showsVerticalScrollIndicator={false}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: GAPS.lg } });
