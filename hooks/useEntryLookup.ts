import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { getConnectionProblem, type ConnectionProblem } from '@/lib/api/connectionProblem';
import { parseEntryId } from '@/lib/domain/teams/parseEntryId';
import { lookUpEntry, type EntryLookup } from '@/lib/teams/teamActions';

import { useIsOnline } from './useIsOnline';
import { useRuntime } from './useRuntime';

export type LookupProblem = ConnectionProblem | 'invalidId';

export interface EntryLookupForm {
  text: string;
  changeText: (text: string) => void;
  submit: () => void;
  isLoading: boolean;
  problem: LookupProblem | null;
  /** Always the result for the current `text`. */
  result: EntryLookup | undefined;
}

export function useEntryLookup(): EntryLookupForm {
  const runtime = useRuntime();
  const isOnline = useIsOnline();
  const [text, setText] = useState('');
  const [inputProblem, setInputProblem] = useState<LookupProblem | null>(null);
  const lookup = useMutation({ mutationFn: (entryId: number) => lookUpEntry(runtime, entryId) });

  function changeText(nextText: string): void {
    const isPaste = nextText.length > text.length + 1;
    setText(isPaste ? String(parseEntryId(nextText) ?? nextText) : nextText);
    setInputProblem(null);
    lookup.reset();
  }

  function submitLookup(): void {
    const entryId = parseEntryId(text);
    if (entryId === null || !isOnline) {
      setInputProblem(entryId === null ? 'invalidId' : 'offline');
      return;
    }
    setInputProblem(null);
    lookup.mutate(entryId);
  }

  return {
    text,
    changeText,
    submit: submitLookup,
    isLoading: lookup.isPending,
    problem: inputProblem ?? (lookup.error && getConnectionProblem(lookup.error)),
    result: lookup.data,
  };
}
