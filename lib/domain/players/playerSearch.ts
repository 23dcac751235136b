import Fuse from 'fuse.js';

import type { Player } from '@/types/player';

import { splitSearchWords } from './searchText';

/** The score is the edit count divided by the word length, so two letters are never corrected. */
const FUSE_OPTIONS = { threshold: 0.4, ignoreLocation: true, includeScore: true };

interface SearchRecord {
  player: Player;
  words: string[];
  /** The shirt name and the full name, each without spaces, so that "vandijk" matches too. */
  text: string;
}

export type PlayerSearchIndex = readonly SearchRecord[];

export function buildSearchIndex(players: readonly Player[]): PlayerSearchIndex {
  return players.map((player) => {
    const names = [player.name, player.fullName].map(splitSearchWords);
    return { player, words: names.flat(), text: names.map((words) => words.join('')).join(' ') };
  });
}

/** `word` with each pair of adjacent letters swapped. */
function listTranspositions(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, index) =>
      word.slice(0, index) + word.charAt(index + 1) + word.charAt(index) + word.slice(index + 2),
  );
}

/** The words of `vocabulary` that are the fewest edits away from `word`. */
function listCorrections(vocabulary: ReadonlySet<string>, word: string): string[] {
  // Fuse counts swapped letters as two edits, which is too many in a short word.
  const transposedWords = listTranspositions(word).filter((candidate) => vocabulary.has(candidate));
  if (transposedWords.length > 0) return transposedWords;

  const results = new Fuse([...vocabulary], FUSE_OPTIONS).search(word);
  return results.filter(({ score }) => score === results[0]?.score).map(({ item }) => item);
}

/** The records that contain `word`. When there are none, `word` is treated as a typo. */
function matchWord(records: PlayerSearchIndex, word: string): PlayerSearchIndex {
  const exactMatches = records.filter(({ text }) => text.includes(word));
  if (exactMatches.length > 0) return exactMatches;

  const corrections = new Set(
    listCorrections(new Set(records.flatMap(({ words }) => words)), word),
  );
  return records.filter(({ words }) => words.some((candidate) => corrections.has(candidate)));
}

/** The players whose name matches every word of `query`, in the order of `index`. */
export function searchPlayers(index: PlayerSearchIndex, query: string): Player[] {
  return splitSearchWords(query)
    .reduce(matchWord, index)
    .map(({ player }) => player);
}
