import assert from 'node:assert/strict';
import { test } from 'node:test';
import { personNameFields } from '../index.js';

test('a name is trimmed', () => {
  assert.equal(personNameFields.firstName.validateSync('  Rosa '), 'Rosa');
});

test('a name of spaces is refused', () => {
  assert.equal(personNameFields.lastName.isValidSync('   '), false);
});

for (const name of ['李', 'محمد', 'Παπαδόπουλος', 'O’Neill-Núñez']) {
  test(`the name ${name} is accepted`, () => {
    assert.equal(personNameFields.lastName.validateSync(name), name);
  });
}
