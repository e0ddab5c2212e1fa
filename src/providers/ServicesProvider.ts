import type { Services } from '@/services/types';

import { createRequiredContext } from './requiredContext';

export const [ServicesProvider, useServices] = createRequiredContext<Services>('Services');
