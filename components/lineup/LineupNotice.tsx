import type { ReactElement } from 'react';

import { PendingSubmissionNotice } from '@/components/account/PendingSubmissionNotice';
import { NoticeBar } from '@/components/ui/NoticeBar';
import type { LineupEditor } from '@/hooks/lineup/useLineupEditor';
import { useGame } from '@/hooks/useGame';
import type { ClubSchedule } from '@/lib/domain/fixtures/clubSchedule';
import { listDeadlineWarnings } from '@/lib/domain/lineup/deadlineCheck';
import { findLineupError } from '@/lib/domain/lineup/lineup';

import { DeadlineCheck } from './DeadlineCheck';
import { describeLineupError } from './describeLineup';

interface LineupNoticeProps {
  editor: LineupEditor;
  schedule: ClubSchedule | undefined;
  isLocked: boolean;
  isOutcomeUnknown: boolean;
  onSelectPlayer: (playerId: number) => void;
}

/** The strip above Save. It shows only the most urgent matter. */
export function LineupNotice({
  editor,
  schedule,
  isLocked,
  isOutcomeUnknown,
  onSelectPlayer,
}: LineupNoticeProps): ReactElement {
  const game = useGame();
  const error = findLineupError(game, editor.lineup);

  if (isOutcomeUnknown) return <PendingSubmissionNotice kind="lineup" />;
  if (isLocked)
    return (
      <NoticeBar
        variant="strip"
        tone="error"
        icon="lock"
        message="Deadline passed"
        trailingText="Reopens after the game updates"
      />
    );
  if (error)
    return (
      <NoticeBar
        variant="strip"
        tone="error"
        icon="circle-exclamation"
        message={describeLineupError(error)}
      />
    );
  if (editor.isAdjusted) {
    return (
      <NoticeBar
        variant="strip"
        icon="arrows-rotate"
        message="Your squad or chips changed, so your edits were adjusted"
        action={{ label: 'Got it', onPress: editor.acceptAdjustment }}
      />
    );
  }
  return (
    <DeadlineCheck
      warnings={listDeadlineWarnings(game, editor.state, editor, schedule)}
      onSelectPlayer={onSelectPlayer}
    />
  );
}
