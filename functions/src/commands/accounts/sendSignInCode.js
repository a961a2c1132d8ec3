import { createObjectSchema, DomainError, emailSchema } from '@cupside/domain';
import { logger } from 'firebase-functions';
import { string } from 'yup';
import { runInTransaction } from '../../firestore/runInTransaction.js';
import { buildSignInMail } from '../../signIn/buildSignInMail.js';
import { getSignInCodeRef, issueSignInCode } from '../../signIn/signInCodes.js';
import { allowAnyCaller } from '../authorization.js';

const languageTagSchema = string()
  .strict()
  .matches(/^[a-z]{2,3}(-[A-Za-z0-9]{2,8}){0,3}$/);

/** Never looks up the account, so known and unknown addresses get the same reply. */
export const sendSignInCode = {
  paramsSchema: createObjectSchema({ email: emailSchema, language: languageTagSchema }),
  authorizeCaller: allowAnyCaller,
  runsWithoutTransaction: true,
  async executeCommand(context) {
    const { email, language } = context.params;
    const code = await runInTransaction(context, (transactionContext) => issueSignInCode(transactionContext, email));
    try {
      await context.mailer.sendMail({ to: email, ...buildSignInMail({ code, language }) });
    } catch (error) {
      // The SMTP error's message can quote the address, so only its code is logged.
      logger.error('Sign-in mail failed', { errorCode: error.code });
      await getSignInCodeRef(context, email).delete();
      throw new DomainError('mail-unavailable', `the mailer failed with errorCode=${error.code}`);
    }
  },
};
