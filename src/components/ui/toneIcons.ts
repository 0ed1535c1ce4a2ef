import type { Tone } from '@/lib/theme';

import type { IconName } from './Icon';

/** The default icon of each tone, so that colour never carries the meaning alone. */
export const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  accent: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  error: 'alert-circle-outline',
};
