import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { GAPS } from '@/constants/tokens';
import { SAMPLE_LOGINS } from '@/dev/sampleSeason/sampleIds';
import type { SignInPageProps } from '@/services/accountServices';

import { submitTestLogin, type TestLogin } from './submitTestLogin';

/** Stands in for the provider's page, which needs a WebView and the real account service. */
export function FakeSignInPage({ request, onResult }: SignInPageProps): ReactElement {
  const [login, setLogin] = useState<TestLogin>(SAMPLE_LOGINS.manager);
  const submission = useMutation({ mutationFn: () => submitTestLogin(request, login) });

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.form}>
      <AppText variant="heading">Test sign-in</AppText>
      <AppText variant="caption" tone="muted">
        This form stands in for the official page during development. {SAMPLE_LOGINS.noTeam.email}{' '}
        has the same password and no team.
      </AppText>
      <TextField
        label="Email"
        value={login.email}
        onChangeText={(email) => setLogin({ ...login, email })}
        autoCapitalize="none"
        keyboardType="email-address"
      />
      <TextField
        label="Password"
        value={login.password}
        onChangeText={(password) => setLogin({ ...login, password })}
        secureTextEntry
        error={submission.data === null ? 'Incorrect email or password' : null}
      />
      <Button
        label="Continue"
        isLoading={submission.isPending}
        onPress={() =>
          submission.mutate(undefined, { onSuccess: (result) => result && onResult(result) })
        }
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ form: { padding: GAPS.lg, gap: GAPS.md } });
