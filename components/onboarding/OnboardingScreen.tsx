import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SignInButton } from '@/components/account/SignInButton';
import { INDEPENDENCE_NOTICE } from '@/components/settings/notices';
import { AppText } from '@/components/ui/AppText';
import { BrandMark } from '@/components/ui/BrandMark';
import { GAPS, SIZES } from '@/constants/tokens';

import { FollowTeamScreen } from './FollowTeamScreen';

const BRAND_MARK_SIZE = 84;
/** Below this window height, a stacked brand block would push the team's card out of view. */
const MIN_STACKED_HEIGHT = 780;

export function OnboardingScreen(): ReactElement {
  const isStacked = useWindowDimensions().height >= MIN_STACKED_HEIGHT;
  return (
    <FollowTeamScreen
      introduction={
        <View style={styles.introduction}>
          <View style={isStacked ? styles.stackedBrand : styles.inlineBrand}>
            <BrandMark size={isStacked ? BRAND_MARK_SIZE : SIZES.button} />
            <AppText variant="display" role="heading">
              Armband
            </AppText>
          </View>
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
  introduction: { paddingBottom: GAPS.sm },
  stackedBrand: { gap: GAPS.md, paddingTop: GAPS.xl },
  inlineBrand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAPS.md,
    paddingVertical: GAPS.sm,
  },
});
