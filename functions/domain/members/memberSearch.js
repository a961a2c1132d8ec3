import { getNameKey } from '../schemas/index.js';

const COMBINING_MARKS = /[\u0300-\u036F]/g;

/** Ignores case, spacing and accents. */
const getSearchKey = (text) => getNameKey(text).normalize('NFD').replace(COMBINING_MARKS, '');

/** Adds a `searchKey` to each membership, and sorts organizers first and then by that key. */
export function indexMembers(memberships) {
  const getRoleOrder = ({ role }) => (role === 'organizer' ? 0 : 1);
  // `localeCompare` is a native call on Hermes, too slow for a sort of thousands of names.
  const compareKeys = (first, second) => Number(first > second) - Number(first < second);
  return memberships
    .map((membership) => ({ ...membership, searchKey: getSearchKey(membership.displayName) }))
    .sort(
      (first, second) => getRoleOrder(first) - getRoleOrder(second) || compareKeys(first.searchKey, second.searchKey),
    );
}

/** The `members`, from `indexMembers`, whose name contains every word of `searchText`. */
export function searchMembers(members, searchText) {
  const words = searchText.split(/\s+/).map(getSearchKey);
  return members.filter(({ searchKey }) => words.every((word) => searchKey.includes(word)));
}
