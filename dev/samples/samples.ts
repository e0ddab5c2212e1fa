import { australia } from './australia';
import { canada } from './canada';
import { firstYear } from './firstYear';
import type { Sample } from './sample';
import { unitedStates } from './unitedStates';

export const SAMPLES: Sample[] = [firstYear, unitedStates, canada, australia];
