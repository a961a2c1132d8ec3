import { createObjectSchema, DomainError, emailSchema } from '@cupside/domain';
import { logger } from 'firebase-functions';
import { runInTransaction } from '../../firestore/runInTransaction.js';
import { CODE_LIFETIME_MINUTES, getSignInCodeRef, issueSignInCode } from '../../signIn/signInCodes.js';
import { allowAnyCaller } from '../authorization.js';

/** Never looks up the account, so known and unknown addresses get the same reply. */
export const sendSignInCode = {
  paramsSchema: createObjectSchema({ email: emailSchema }),
  authorizeCaller: allowAnyCaller,
  runsWithoutTransaction: true,
  async executeCommand(context) {
    const { email } = context.params;
    const code = await runInTransaction(context, (transactionContext) => issueSignInCode(transactionContext, email));
    try {
      await context.mailer.sendMail({
        to: email,
        subject: `${code} is your Cupside code`,
        text: `Enter ${code} in Cupside. It works for ${CODE_LIFETIME_MINUTES} minutes.`,
      });
    } catch (error) {
      // The SMTP error's message can quote the address, so only its code is logged.
      logger.error('Sign-in mail failed', { errorCode: error.code });
      await getSignInCodeRef(context, email).delete();
      throw new DomainError('mail-unavailable', `the mailer failed with errorCode=${error.code}`);
    }
  },
};
