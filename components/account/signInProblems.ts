import type { StatusTone } from '@/constants/colorThemes';
import type { SignInProblem } from '@/lib/auth/completeSignIn';

export const SIGN_IN_PROBLEMS: Record<
  SignInProblem,
  { icon: string; tone: StatusTone; title: string; message: string }
> = {
  denied: {
    icon: 'ban',
    tone: 'neutral',
    title: 'Sign-in cancelled',
    message: 'You can still follow any team by its ID.',
  },
  loadFailed: {
    icon: 'plug-circle-xmark',
    tone: 'error',
    title: 'The sign-in page didn’t load',
    message: 'Check your connection. The official site can also refuse a VPN.',
  },
  invalidState: {
    icon: 'shield-halved',
    tone: 'error',
    title: 'Couldn’t verify the sign-in',
    message: 'The answer didn’t match the request, so Armband ignored it.',
  },
  noSession: {
    icon: 'user-xmark',
    tone: 'error',
    title: 'You’re not signed in',
    message:
      'The page finished, but the game didn’t recognise your account. You can still follow your team by its ID.',
  },
  noTeam: {
    icon: 'shirt',
    tone: 'neutral',
    title: 'This account has no team',
    message: 'Create this season’s team in the official game, or sign in with another account.',
  },
  offline: {
    icon: 'plane',
    tone: 'neutral',
    title: 'Offline',
    message: 'Connect to the internet to sign in.',
  },
  updating: {
    icon: 'arrows-rotate',
    tone: 'neutral',
    title: 'The game is updating',
    message: 'Try again in a few minutes.',
  },
  failed: {
    icon: 'triangle-exclamation',
    tone: 'error',
    title: 'Couldn’t sign in',
    message: 'The sign-in didn’t complete, and nothing was saved.',
  },
};
