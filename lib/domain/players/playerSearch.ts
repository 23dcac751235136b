import Fuse from 'fuse.js';

import type { Player } from '@/types/player';

import { splitSearchWords } from './searchText';

// The largest accepted edit count, as a share of the word length. A later word is compared with
// the few names that the earlier words left, so it can be further off.
const FIRST_WORD_THRESHOLD = 0.4;
const LATER_WORD_THRESHOLD = 0.7;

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
function listCorrections(
  vocabulary: ReadonlySet<string>,
  word: string,
  threshold: number,
): string[] {
  // Fuse counts swapped letters as two edits, which is too many in a short word.
  const transposedWords = listTranspositions(word).filter((candidate) => vocabulary.has(candidate));
  if (transposedWords.length > 0) return transposedWords;

  // Each letter that a candidate lacks costs an edit, which rules out most of them cheaply.
  const letters = word.split('');
  const candidates = [...vocabulary].filter(
    (candidate) =>
      letters.filter((letter) => !candidate.includes(letter)).length <= threshold * word.length,
  );
  const fuse = new Fuse(candidates, { threshold, ignoreLocation: true, includeScore: true });
  const results = fuse.search(word);
  return results.filter(({ score }) => score === results[0]?.score).map(({ item }) => item);
}

/** The records that contain `word`. When there are none, `word` is treated as a typo. */
function matchWord(records: PlayerSearchIndex, word: string, wordIndex: number): PlayerSearchIndex {
  const exactMatches = records.filter(({ text }) => text.includes(word));
  if (exactMatches.length > 0) return exactMatches;

  const vocabulary = new Set(records.flatMap(({ words }) => words));
  const threshold = wordIndex === 0 ? FIRST_WORD_THRESHOLD : LATER_WORD_THRESHOLD;
  const corrections = new Set(listCorrections(vocabulary, word, threshold));
  return records.filter(({ words }) => words.some((candidate) => corrections.has(candidate)));
}

/** The players whose name matches every word of `query`, in the order of `index`. */
export function findPlayersByName(index: PlayerSearchIndex, query: string): Player[] {
  return splitSearchWords(query)
    .reduce(matchWord, index)
    .map(({ player }) => player);
}
