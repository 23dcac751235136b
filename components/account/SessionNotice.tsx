import type { ReactElement } from 'react';

import { NoticeBar } from '@/components/ui/NoticeBar';
import { useAccount } from '@/hooks/account/useAccount';

import { openSignIn } from './openSignIn';

/** Asks a manager whose session has expired to sign in again. Renders nothing otherwise. */
export function SessionNotice(): ReactElement | null {
  if (!useAccount().isExpired) return null;
  return (
    <NoticeBar
      tone="neutral"
      icon="user-lock"
      message="Session expired. Your plans are kept."
      action={{ label: 'Sign in', onPress: openSignIn }}
    />
  );
}
