import Fuse from 'fuse.js';

import type { Player } from '@/types/player';

import { splitSearchWords } from './searchText';

/** A shorter word is within one edit of too many names. */
const MIN_CORRECTED_LENGTH = 4;
/** The score is the edit count divided by the word length; swapped letters are two edits. */
const FUSE_OPTIONS = { threshold: 0.4, ignoreLocation: true, includeScore: true };

export interface PlayerSearchIndex {
  /** Each name is written without spaces, so that "vandijk" matches too. */
  entries: { player: Player; text: string }[];
  /** The distinct words of all names. */
  vocabulary: string[];
}

export function buildSearchIndex(players: readonly Player[]): PlayerSearchIndex {
  const vocabulary = new Set<string>();
  const entries = players.map((player) => {
    const names = [player.name, player.fullName].map(splitSearchWords);
    names.flat().forEach((word) => vocabulary.add(word));
    return { player, text: names.map((words) => words.join('')).join(' ') };
  });
  return { entries, vocabulary: [...vocabulary] };
}

/** The words of `vocabulary` that are the fewest edits away from `word`. */
function listCorrections(vocabulary: readonly string[], word: string): string[] {
  if (word.length < MIN_CORRECTED_LENGTH) return [];
  // One typo cannot remove both of the first two letters. This skips most of the fuzzy matching.
  const prefix = word.slice(0, 2);
  const candidates = vocabulary.filter(
    (candidate) => prefix.includes(candidate.charAt(0)) || candidate.charAt(1) === word.charAt(1),
  );
  const results = new Fuse(candidates, FUSE_OPTIONS).search(word);
  return results.filter(({ score }) => score === results[0]?.score).map(({ item }) => item);
}

/**
 * The players whose name contains every word of `query`, in the order of the index. A word that
 * occurs in no name is treated as a typo and replaced by its nearest corrections.
 */
export function searchPlayers({ entries, vocabulary }: PlayerSearchIndex, query: string): Player[] {
  let matches = entries;
  for (const word of splitSearchWords(query)) {
    if (matches.length === 0) break;
    const isKnownWord = entries.some(({ text }) => text.includes(word));
    const spellings = isKnownWord ? [word] : listCorrections(vocabulary, word);
    matches = matches.filter(({ text }) => spellings.some((spelling) => text.includes(spelling)));
  }
  return matches.map(({ player }) => player);
}
