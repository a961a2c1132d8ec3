import { createObjectSchema } from '@cupside/domain';
import { string } from 'yup';

const MAX_TOKEN_LENGTH = 1024;

export const pushTokenParamsSchema = createObjectSchema({ token: string().strict().max(MAX_TOKEN_LENGTH).required() });
