import { z } from 'zod';

import { i18n } from '../i18n';
import type { TrafficKind } from '../traffic/trafficAlert';

const MAX_ROAD_NAME_LENGTH = 200;

export const alertSchema = z.object({
  kind: z.enum(['closure', 'incident', 'jam'] satisfies TrafficKind[]),
  roadName: z
    .string()
    .trim()
    .max(
      MAX_ROAD_NAME_LENGTH,
      i18n.t('moderation:alerts.form.roadNameTooLong', { max: MAX_ROAD_NAME_LENGTH }),
    ),
});

export type AlertValues = z.output<typeof alertSchema>;
