import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { navigateBack } from '@/components/shell/navigation';
import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { NoticeBar } from '@/components/ui/NoticeBar';
import { ScreenShell } from '@/components/ui/ScreenShell';
import { TitleBar } from '@/components/ui/TitleBar';
import { GAPS, RADII, SIZES } from '@/constants/tokens';
import { useSignIn } from '@/hooks/account/useSignIn';
import { createThemedStyles, useColorTheme } from '@/hooks/useColorTheme';
import { useRuntime } from '@/hooks/useRuntime';

import { SIGN_IN_PROBLEMS } from './signInProblems';

export function SignInScreen(): ReactElement {
  const [attemptIndex, setAttemptIndex] = useState(0);
  return (
    <ScreenShell
      body="fixed"
      header={<TitleBar overline="Official account" title="Sign in" onBack={navigateBack} />}
    >
      <SignInAttempt key={attemptIndex} onRetry={() => setAttemptIndex(attemptIndex + 1)} />
    </ScreenShell>
  );
}

function SignInAttempt({ onRetry }: { onRetry: () => void }): ReactElement {
  const styles = useThemedStyles();
  const { colors } = useColorTheme();
  const { services, stores } = useRuntime();
  const [isFirstTeam] = useState(() => stores.teams.getState().teams.length === 0);
  const step = useSignIn();
  const isSignedIn = step.kind === 'signedIn';

  useEffect(() => {
    if (!isSignedIn) return;
    // Following the first team removes Onboarding from the stack, so there is nothing to return to.
    if (isFirstTeam) router.replace('/');
    else navigateBack();
  }, [isSignedIn, isFirstTeam]);

  if (step.kind === 'problem') {
    return (
      <EmptyState
        {...SIGN_IN_PROBLEMS[step.problem]}
        action={{ label: 'Try again', onPress: onRetry }}
      />
    );
  }
  if (step.kind !== 'page') {
    return (
      <View aria-live="polite" style={styles.progress}>
        <ActivityIndicator size="large" color={colors.primaryText} />
        <AppText tone="muted">
          {step.kind === 'preparing' ? 'Opening the official page…' : 'Finding your team…'}
        </AppText>
      </View>
    );
  }
  return (
    <>
      <NoticeBar
        tone="neutral"
        icon="lock"
        message="Use your email and password on the game’s own page. Armband never sees them. Google, Apple and Facebook sign-in may not work."
      />
      <View style={styles.page}>
        <services.SignInPage request={step.request} onResult={step.onResult} />
      </View>
    </>
  );
}

const useThemedStyles = createThemedStyles(({ colors }) => ({
  progress: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: GAPS.lg },
  page: {
    flex: 1,
    marginBottom: GAPS.sm,
    overflow: 'hidden',
    borderRadius: RADII.card,
    borderWidth: SIZES.border,
    borderColor: colors.outline,
  },
}));
