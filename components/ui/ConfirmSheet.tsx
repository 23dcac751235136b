import type { ReactElement, ReactNode } from 'react';

import { AppText } from './AppText';
import { Button } from './Button';
import { NoticeBar } from './NoticeBar';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** The sheet stays open until the caller sets `isOpen` to false. */
  onConfirm: () => void;
  title: string;
  overline?: string;
  message?: string;
  children?: ReactNode;
  confirmLabel: string;
  error?: string | null;
  isDestructive?: boolean;
  isLoading?: boolean;
  isConfirmDisabled?: boolean;
}

export function ConfirmSheet({
  onConfirm,
  message,
  children,
  confirmLabel,
  error,
  isDestructive = false,
  isLoading = false,
  isConfirmDisabled = false,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet
      {...sheetProps}
      isDismissible={!isLoading}
      footer={
        <>
          {error ? <NoticeBar tone="error" icon="circle-exclamation" message={error} /> : null}
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={isLoading}
            isDisabled={isConfirmDisabled}
            onPress={onConfirm}
          />
          <Button
            label="Cancel"
            variant="secondary"
            isDisabled={isLoading}
            onPress={sheetProps.onClose}
          />
        </>
      }
    >
      {message !== undefined && <AppText tone="muted">{message}</AppText>}
      {children}
    </Sheet>
  );
}
