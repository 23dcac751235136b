import { useState, type ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useAccount } from '@/hooks/account/useAccount';
import { useRuntime } from '@/hooks/useRuntime';

import { openSignIn } from './openSignIn';

export function AccountSection(): ReactElement {
  const { account } = useRuntime();
  const { signedInTeam, isExpired } = useAccount();
  const [isConfirming, setIsConfirming] = useState(false);

  function signOut(): void {
    setIsConfirming(false);
    void account.signOut();
  }

  return (
    <>
      <SectionHeader label="Official account" />
      <RowGroup>
        {signedInTeam ? (
          <ListRow icon="circle-check" title="Signed in" value={signedInTeam.teamName} />
        ) : (
          <ListRow
            icon="arrow-right-to-bracket"
            title="Sign in"
            value={isExpired ? 'Session expired' : 'To save changes'}
            onPress={openSignIn}
          />
        )}
        {(signedInTeam !== null || isExpired) && (
          <ListRow
            icon="arrow-right-from-bracket"
            title="Sign out"
            isDestructive
            hasChevron={false}
            onPress={() => setIsConfirming(true)}
          />
        )}
      </RowGroup>
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        onConfirm={signOut}
        overline="Official account"
        title="Sign out?"
        message="You’ll keep following your team, and your plans stay on this phone."
        confirmLabel="Sign out now"
        isDestructive
      />
    </>
  );
}
