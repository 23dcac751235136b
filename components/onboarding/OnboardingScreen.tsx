import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SignInButton } from '@/components/account/SignInButton';
import { INDEPENDENCE_NOTICE } from '@/components/settings/notices';
import { AppText } from '@/components/ui/AppText';
import { BrandMark } from '@/components/ui/BrandMark';
import { SPACING } from '@/constants/tokens';

import { FollowTeamScreen } from './FollowTeamScreen';

const BRAND_MARK_SIZE = 84;

export function OnboardingScreen(): ReactElement {
  return (
    <FollowTeamScreen
      introduction={
        <View style={styles.introduction}>
          <BrandMark size={BRAND_MARK_SIZE} />
          <AppText variant="display" role="heading" style={styles.name}>
            Armband
          </AppText>
          <AppText tone="muted">
            Your points, bonus and mini-leagues, live. Free, with no ads and no tracking.
          </AppText>
        </View>
      }
      closingContent={
        <AppText variant="caption" tone="muted" align="center">
          {INDEPENDENCE_NOTICE}
        </AppText>
      }
      secondaryAction={<SignInButton />}
    />
  );
}

const styles = StyleSheet.create({
  introduction: { paddingTop: SPACING.xl, paddingBottom: SPACING.lg },
  name: { marginTop: SPACING.md },
});
