import { firstYear } from './firstYear';
import type { Sample } from './sample';

export const SAMPLES: Sample[] = [firstYear];
