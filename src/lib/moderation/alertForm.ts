import { z } from 'zod';

import { i18n } from '../i18n';
import { TRAFFIC_KINDS } from '../traffic/trafficAlert';

const MAX_ROAD_NAME_LENGTH = 200;

export const alertSchema = z.object({
  kind: z.enum(TRAFFIC_KINDS),
  roadName: z
    .string()
    .trim()
    .max(
      MAX_ROAD_NAME_LENGTH,
      i18n.t('moderation:alerts.form.roadNameTooLong', { max: MAX_ROAD_NAME_LENGTH }),
    ),
});

export type AlertValues = z.output<typeof alertSchema>;
