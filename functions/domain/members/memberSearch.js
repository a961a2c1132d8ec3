import { normalizeText } from '../schemas/index.js';

const COMBINING_MARKS = /[\u0300-\u036F]/g;
const WORD_SEPARATORS = /[\s'’.-]+/;

export const MEMBER_PAGE_SIZE = 50;
export const MAX_MEMBER_SEARCH_LENGTH = 100;

/** The words of `text`, without case and accents. */
export function listSearchWords(text) {
  const foldedText = normalizeText(text).toLowerCase().normalize('NFD').replace(COMBINING_MARKS, '');
  return foldedText.split(WORD_SEPARATORS).filter(Boolean);
}

function listPrefixes(word) {
  const characters = [...word];
  return characters.map((_character, index) => characters.slice(0, index + 1).join(''));
}

/** The membership fields by which Firestore sorts and searches `displayName`. */
export function buildMemberSearchFields(displayName) {
  const words = listSearchWords(displayName);
  return { sortKey: words.join(' '), namePrefixes: [...new Set(words.flatMap(listPrefixes))] };
}

/** The `members` in whose name each word of `searchText` starts a word. */
export function searchMembers(members, searchText) {
  const searchWords = listSearchWords(searchText);
  if (searchWords.length === 0) return members;
  return members.filter(({ displayName }) => {
    const nameWords = listSearchWords(displayName);
    return searchWords.every((searchWord) => nameWords.some((nameWord) => nameWord.startsWith(searchWord)));
  });
}
