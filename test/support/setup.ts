import '@/lib/i18n';

import { runCleanups } from './cleanup';

afterEach(runCleanups);
