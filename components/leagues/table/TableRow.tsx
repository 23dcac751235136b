import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { AnimatedNumber } from '@/components/ui/AnimatedNumber';
import { AppText } from '@/components/ui/AppText';
import { GroupedRow } from '@/components/ui/GroupedRow';
import { Icon } from '@/components/ui/Icon';
import { RankMovement } from '@/components/ui/RankMovement';
import { Tag } from '@/components/ui/Tag';
import { Touchable } from '@/components/ui/Touchable';
import type { Tone } from '@/constants/colorThemes';
import { GAPS, RADII, SIZES } from '@/constants/tokens';
import { createThemedStyles } from '@/hooks/useColorTheme';
import { CHIP_ABBREVIATIONS } from '@/lib/format/labels';
import { formatInteger } from '@/lib/format/numbers';
import type { ChipName } from '@/types/game';

import { columnStyles } from './ColumnHeaders';

/** Only primitives, so that a row re-renders only when its own figures change. */
export interface TableRowContent {
  /** Null for the average opponent, which cannot be opened. */
  entryId: number | null;
  rank: number;
  rankChange: number;
  teamName: string;
  detail: string;
  chip: ChipName | null;
  transferPointsCost: number;
  minorValue: string;
  minorTone: Tone;
  majorValue: string;
  accessibilityLabel: string;
}

interface TableRowProps extends TableRowContent {
  isFirst: boolean;
  isLast: boolean;
  isOwn: boolean;
  /** Undefined unless teams are being selected. */
  isSelected: boolean | undefined;
  onPress: (entryId: number) => void;
  onLongPress: (entryId: number) => void;
}

function Checkbox({ isChecked }: { isChecked: boolean }): ReactElement {
  const styles = useThemedStyles();
  return isChecked ? (
    <Icon name="circle-check" tone="primary" size={SIZES.iconLarge} />
  ) : (
    <View style={styles.emptyCheckbox} />
  );
}

export const TableRow = memo(function TableRow(props: TableRowProps): ReactElement {
  const { entryId, rank, chip, transferPointsCost, isSelected } = props;
  const styles = useThemedStyles();
  return (
    <GroupedRow isFirst={props.isFirst} isLast={props.isLast} isHighlighted={props.isOwn}>
      <Touchable
        role={isSelected === undefined ? 'button' : 'checkbox'}
        aria-checked={isSelected}
        accessibilityLabel={props.accessibilityLabel}
        accessibilityHint={props.isOwn ? 'Your team' : undefined}
        disabled={entryId === null}
        onPress={() => entryId !== null && props.onPress(entryId)}
        onLongPress={() => entryId !== null && props.onLongPress(entryId)}
        style={styles.row}
      >
        <View style={styles.rank}>
          {isSelected === undefined || entryId === null ? (
            <>
              <AnimatedNumber
                key={entryId}
                variant={rank < 1000 ? 'number' : 'numberMicro'}
                value={formatInteger(rank)}
              />
              <RankMovement
                rankChange={props.rankChange}
                isCountVisible={Math.abs(props.rankChange) < 1000}
              />
            </>
          ) : (
            <Checkbox isChecked={isSelected} />
          )}
        </View>
        <View style={styles.team}>
          <View style={styles.name}>
            <AppText variant="bodyStrong" numberOfLines={2} style={styles.nameText}>
              {props.teamName}
            </AppText>
            {chip !== null && <Tag label={CHIP_ABBREVIATIONS[chip]} />}
            {transferPointsCost > 0 && (
              <Tag tone="error" label={formatInteger(-transferPointsCost)} />
            )}
          </View>
          <AppText variant="label" tone="muted" numberOfLines={2}>
            {props.detail}
          </AppText>
        </View>
        <View style={columnStyles.minor}>
          <AppText variant="numberSmall" tone={props.minorTone}>
            {props.minorValue}
          </AppText>
        </View>
        <View style={columnStyles.major}>
          <AnimatedNumber key={entryId} value={props.majorValue} />
        </View>
      </Touchable>
    </GroupedRow>
  );
});

const useThemedStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAPS.sm,
    paddingLeft: GAPS.sm,
    paddingRight: GAPS.md,
    paddingVertical: GAPS.sm,
  },
  rank: { minWidth: GAPS.xxl, alignItems: 'center' },
  team: { flex: 1 },
  name: { flexDirection: 'row', alignItems: 'center', gap: GAPS.xs },
  nameText: { flexShrink: 1 },
  emptyCheckbox: {
    width: SIZES.iconLarge,
    height: SIZES.iconLarge,
    borderRadius: RADII.pill,
    borderWidth: 2 * SIZES.border,
    borderColor: colors.onSurfaceVariant,
  },
}));
