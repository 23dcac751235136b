import { useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ScreenShell } from '@/components/ui/ScreenShell';
import { TextButton } from '@/components/ui/TextButton';
import { TextField } from '@/components/ui/TextField';
import { GAPS } from '@/constants/tokens';
import { useEntryLookup, type LookupProblem } from '@/hooks/useEntryLookup';
import { useRuntime } from '@/hooks/useRuntime';
import { followEntry, setActiveTeam } from '@/lib/teams/teamActions';
import type { FollowedTeam } from '@/types/team';

import { EntryCard } from './EntryCard';
import { TeamIdHelpSheet } from './TeamIdHelpSheet';

const PROBLEM_MESSAGES: Record<LookupProblem, string> = {
  invalidId: 'Enter your team ID in digits, or paste the link to your team',
  notFound: 'Team not found',
  offline: 'Offline – try again',
  updating: 'The game is updating – try again in a few minutes',
  failed: 'Couldn’t look up this team – try again',
};

interface FollowTeamScreenProps {
  header?: ReactNode;
  introduction: ReactNode;
  /** Shown at the end of the scrolling content, so that the keyboard leaves room for the field. */
  closingContent?: ReactNode;
  secondaryAction?: ReactNode;
  /** The team of an earlier season whose ID is being replaced. */
  expiredTeam?: FollowedTeam;
  onFollowed?: () => void;
}

/** Asks for a team ID, shows the team for confirmation, and follows it. */
export function FollowTeamScreen({
  header,
  introduction,
  closingContent,
  secondaryAction,
  expiredTeam,
  onFollowed,
}: FollowTeamScreenProps): ReactElement {
  const runtime = useRuntime();
  const { text, changeText, submit, isLoading, problem, result } = useEntryLookup();
  const [isHelpOpen, setIsHelpOpen] = useState(false);

  function submitForm(): void {
    Keyboard.dismiss();
    if (!result) {
      submit();
      return;
    }
    setActiveTeam(runtime, followEntry(runtime, result, expiredTeam).id);
    onFollowed?.();
  }

  return (
    <ScreenShell
      header={header}
      footer={
        <>
          <Button
            label={result ? 'Follow this team' : 'Find team'}
            isLoading={isLoading}
            onPress={submitForm}
          />
          {secondaryAction}
        </>
      }
    >
      {introduction}
      <View style={styles.field}>
        <TextField
          label="Team ID"
          placeholder="1234567"
          value={text}
          onChangeText={changeText}
          onSubmitEditing={submitForm}
          keyboardType="number-pad"
          returnKeyType="done"
          autoComplete="off"
          isMonospaced
          error={problem && PROBLEM_MESSAGES[problem]}
          trailing={result && <Icon name="circle-check" tone="primary" />}
        />
        <TextButton
          label="Where do I find my team ID?"
          onPress={() => setIsHelpOpen(true)}
          style={styles.help}
        />
      </View>
      {result && <EntryCard entry={result.entry} />}
      <View style={styles.closing}>{closingContent}</View>
      <TeamIdHelpSheet isOpen={isHelpOpen} onClose={() => setIsHelpOpen(false)} />
    </ScreenShell>
  );
}

const styles = StyleSheet.create({
  field: { marginTop: GAPS.sm },
  help: { alignSelf: 'flex-start' },
  closing: { flexGrow: 1, justifyContent: 'flex-end' },
});
