import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GAPS, SIZES } from '@/constants/tokens';
import { useDenseFontScale } from '@/hooks/useDenseFontScale';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { LiveDot } from './LiveDot';
import { Touchable } from './Touchable';

/** A longer title would not fit one line between the buttons of a 360 pt screen. */
const MAX_FULL_SIZE_TITLE_LENGTH = 16;

interface TitleBarProps {
  title: string;
  overline?: string;
  isLive?: boolean;
  onBack?: () => void;
  onTitlePress?: () => void;
  /** What `onTitlePress` does, for screen readers. */
  titleHint?: string;
  titleLineCount?: number;
  right?: ReactNode;
}

export function TitleBar({
  title,
  overline,
  isLive = false,
  onBack,
  onTitlePress,
  titleHint,
  titleLineCount = 2,
  right,
}: TitleBarProps): ReactElement {
  const isTitleLong = title.length * useDenseFontScale() > MAX_FULL_SIZE_TITLE_LENGTH;
  const titleBlock = (
    <>
      {overline !== undefined && (
        <View style={styles.line}>
          {isLive && <LiveDot />}
          <AppText variant="overline" tone="primary" numberOfLines={2} style={styles.text}>
            {overline}
          </AppText>
        </View>
      )}
      <View style={styles.line}>
        <AppText
          variant={isTitleLong ? 'titleCompact' : 'title'}
          role="heading"
          numberOfLines={titleLineCount}
          style={styles.text}
        >
          {title}
        </AppText>
        {onTitlePress && <Icon name="chevron-down" size={SIZES.iconSmall} />}
      </View>
    </>
  );

  return (
    <View style={styles.header}>
      {onBack && <IconButton icon="chevron-left" accessibilityLabel="Back" onPress={onBack} />}
      {onTitlePress ? (
        <Touchable
          accessibilityLabel={overline === undefined ? title : `${title}, ${overline}`}
          accessibilityHint={titleHint}
          onPress={onTitlePress}
          style={styles.titleBlock}
        >
          {titleBlock}
        </Touchable>
      ) : (
        <View style={styles.titleBlock}>{titleBlock}</View>
      )}
      {right}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: GAPS.md },
  titleBlock: { flex: 1, minHeight: SIZES.touchTarget, justifyContent: 'center' },
  line: { flexDirection: 'row', alignItems: 'center', gap: GAPS.sm },
  text: { flexShrink: 1 },
});
