import { parseArgs } from 'node:util';
import { DomainError } from '@cupside/domain';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { setModeratorRole } from '../src/moderation/setModeratorRole.js';

const USAGE = 'Usage: node functions/scripts/setModeratorRole.js --project PROJECT_ID --email EMAIL [--revoke]';

function exitWithError(message) {
  console.error(message);
  process.exit(1);
}

const { project, email, revoke } = parseArgs({
  options: { project: { type: 'string' }, email: { type: 'string' }, revoke: { type: 'boolean', default: false } },
}).values;
if (!project || !email) exitWithError(USAGE);

try {
  const firestore = getFirestore(initializeApp({ projectId: project }));
  const userId = await setModeratorRole({ firestore }, { email, isModerator: !revoke });
  process.stdout.write(`userId=${userId} has isModerator=${!revoke}\n`);
} catch (error) {
  if (!(error instanceof DomainError)) throw error;
  exitWithError(`${error.code}: ${error.message}`);
}
