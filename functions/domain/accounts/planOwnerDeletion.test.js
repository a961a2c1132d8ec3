import assert from 'node:assert/strict';
import { test } from 'node:test';
import { planOwnerDeletion } from './planOwnerDeletion.js';

const tournament = { organizerId: 'owner', status: 'active' };

function buildOrganizer(id, membershipFields, userFields) {
  return {
    membership: { userId: id, state: 'approved', requestedAt: 1, ...membershipFields },
    user: { id, ...userFields },
  };
}

test('the co-organizer who was promoted first succeeds the owner', () => {
  const organizers = [
    buildOrganizer('owner'),
    buildOrganizer('later', { promotedAt: 30 }),
    buildOrganizer('earlier', { requestedAt: 10, promotedAt: 20 }),
  ];

  assert.equal(planOwnerDeletion({ tournament, organizers }).successor.id, 'earlier');
});

test('a former owner outranks a promoted co-organizer', () => {
  const organizers = [buildOrganizer('promoted', { promotedAt: 20 }), buildOrganizer('founder')];

  assert.equal(planOwnerDeletion({ tournament, organizers }).successor.id, 'founder');
});

test('a tournament with only removed, suspended or deleted co-organizers is cancelled', () => {
  const organizers = [
    buildOrganizer('removed', { state: 'removed' }),
    buildOrganizer('suspended', {}, { suspendedAt: 5 }),
    buildOrganizer('deleted', {}, { deletedAt: 5 }),
  ];

  assert.deepEqual(planOwnerDeletion({ tournament, organizers }), { outcome: 'cancelled', successor: null });
});

test('a finished tournament without a co-organizer is not cancelled', () => {
  const plan = planOwnerDeletion({ tournament: { ...tournament, status: 'finished' }, organizers: [] });

  assert.equal(plan.outcome, 'archived');
});
