import { z } from 'zod';

import { i18n } from '../i18n';
import { MAX_MESSAGE_LENGTH } from '../support/tickets';

const t = i18n.getFixedT(null, 'moderation');

export const replySchema = z.object({
  reply: z
    .string()
    .trim()
    .min(1, t('tickets.replyMissing'))
    .max(MAX_MESSAGE_LENGTH, t('tickets.replyTooLong', { max: MAX_MESSAGE_LENGTH })),
});
