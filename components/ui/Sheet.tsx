import type { ReactElement, ReactNode } from 'react';

import { IconButton } from './IconButton';
import { ScrollingSheetBody, TallSheetBody } from './SheetBody';
import { SheetModal } from './SheetModal';
import { TitleBar } from './TitleBar';

interface SheetProps {
  isOpen: boolean;
  /** Called when the user dismisses the sheet. It must set `isOpen` to false. */
  onClose: () => void;
  title: string;
  overline?: string;
  children?: ReactNode;
  footer?: ReactNode;
  /** `content` fits and scrolls its children. `tall` has a fixed height, for a `SheetList`. */
  size?: 'content' | 'tall';
  isDismissible?: boolean;
}

/** Children render in a portal: they receive the root contexts, the game and the active team only. */
export function Sheet({
  isOpen,
  onClose,
  title,
  overline,
  children,
  footer,
  size = 'content',
  isDismissible = true,
}: SheetProps): ReactElement | null {
  if (!isOpen) {
    return null;
  }
  const isTall = size === 'tall';
  const Body = isTall ? TallSheetBody : ScrollingSheetBody;
  return (
    <SheetModal isTall={isTall} isDismissible={isDismissible} onClose={onClose}>
      <Body footer={footer}>
        <TitleBar
          title={title}
          overline={overline}
          titleLineCount={3}
          right={
            <IconButton
              icon="xmark"
              accessibilityLabel="Close"
              isDisabled={!isDismissible}
              onPress={onClose}
            />
          }
        />
        {children}
      </Body>
    </SheetModal>
  );
}
