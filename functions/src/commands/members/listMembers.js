import {
  booleanSchema,
  createEnumSchema,
  createObjectSchema,
  createStringSchema,
  createTextSchema,
  idSchema,
  listSearchWords,
  makeNullable,
  MAX_MEMBER_SEARCH_LENGTH,
  MEMBER_PAGE_SIZE,
  searchMembers,
} from '@cupside/domain';
import { FieldPath } from 'firebase-admin/firestore';
import { getMembershipsRef } from '../../firestore/refs.js';
import { requireOrganizer } from '../authorization.js';

// Decomposing a character can make a `sortKey` several times as long as its name.
const MAX_SORT_KEY_LENGTH = 1500;
const RESULT_FIELDS = [
  'id',
  'tournamentId',
  'userId',
  'playerId',
  'displayName',
  'sortKey',
  'isGuest',
  'role',
  'state',
  'decidedAt',
  'linkId',
];

const cursorSchema = createObjectSchema({
  sortKey: createStringSchema((sortKey) => sortKey)
    .max(MAX_SORT_KEY_LENGTH)
    .defined(),
  userId: idSchema,
});

const getStateQuery = ({ firestore, params }) =>
  getMembershipsRef(firestore, params).where('state', '==', params.state);

async function listOrganizers(context) {
  const query = getStateQuery(context).where('role', '==', 'organizer').orderBy('sortKey');
  const organizers = await context.reader.listDocuments(query.select(...RESULT_FIELDS));
  return searchMembers(organizers, context.params.searchText);
}

/** The matching memberships after the cursor: one more than a page, if there is another page. */
async function listMatches(context) {
  const { isRegisteredOnly, searchText, cursor } = context.params;
  const searchWords = listSearchWords(searchText);
  let query = getStateQuery(context).orderBy('sortKey').orderBy(FieldPath.documentId());
  if (isRegisteredOnly) query = query.where('isGuest', '==', false);
  // A query takes one `array-contains`. The last word is usually the rarest, and the others are matched in memory.
  if (searchWords.length > 0) query = query.where('namePrefixes', 'array-contains', searchWords.at(-1));
  if (searchWords.length <= 1) query = query.limit(MEMBER_PAGE_SIZE + 1);
  if (cursor) query = query.startAfter(cursor.sortKey, cursor.userId);
  return searchMembers(await context.reader.listDocuments(query.select(...RESULT_FIELDS)), searchText);
}

/**
 * One page of the members in `state`, by name: `{ members, nextCursor, totalCount }`. The first page starts with every
 * matching organizer, and it alone has `totalCount`, the number of memberships in `state`.
 */
export const listMembers = {
  paramsSchema: createObjectSchema({
    tournamentId: idSchema,
    state: createEnumSchema(['approved', 'removed']),
    isRegisteredOnly: booleanSchema,
    searchText: createTextSchema(MAX_MEMBER_SEARCH_LENGTH).defined(),
    cursor: makeNullable(cursorSchema),
  }),
  authorizeCaller: requireOrganizer,
  runsWithoutTransaction: true,
  async executeCommand(context) {
    const isFirstPage = context.params.cursor === null;
    const [matches, organizers, totalCount] = await Promise.all([
      listMatches(context),
      isFirstPage ? listOrganizers(context) : [],
      isFirstPage ? context.reader.countDocuments(getStateQuery(context)) : null,
    ]);
    const page = matches.slice(0, MEMBER_PAGE_SIZE);
    const lastMember = page.at(-1);
    return {
      members: [...organizers, ...page.filter(({ role }) => role !== 'organizer')],
      nextCursor: matches.length > page.length ? { sortKey: lastMember.sortKey, userId: lastMember.userId } : null,
      totalCount,
    };
  },
};
