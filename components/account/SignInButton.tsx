import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';

import { openSignIn } from './openSignIn';

export function SignInButton(): ReactElement {
  return <Button variant="secondary" label="Sign in" onPress={openSignIn} />;
}
