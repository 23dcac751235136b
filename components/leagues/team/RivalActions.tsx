import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PROBLEM_DESCRIPTIONS } from '@/components/shell/problemDescriptions';
import { Button } from '@/components/ui/Button';
import { NoticeBar } from '@/components/ui/NoticeBar';
import { GAPS } from '@/constants/tokens';
import { useFollowTeam } from '@/hooks/leagues/useFollowTeam';

interface RivalActionsProps {
  entryId: number;
  onCompare: () => void;
}

export function RivalActions({ entryId, onCompare }: RivalActionsProps): ReactElement {
  const { isFollowed, isLoading, problem, follow } = useFollowTeam(entryId);
  return (
    <>
      {problem && (
        <NoticeBar
          tone="error"
          message={`Couldn’t follow this team · ${PROBLEM_DESCRIPTIONS[problem].title}`}
        />
      )}
      <View style={styles.buttons}>
        <Button
          isCompact
          variant="secondary"
          icon={isFollowed ? 'check' : 'plus'}
          label={isFollowed ? 'Following' : 'Follow'}
          isDisabled={isFollowed}
          isLoading={isLoading}
          onPress={follow}
          style={styles.button}
        />
        <Button
          isCompact
          icon="scale-balanced"
          label="Compare"
          accessibilityLabel="Compare with my team"
          onPress={onCompare}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: GAPS.sm },
  button: { flex: 1 },
});
