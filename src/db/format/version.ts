import { MIGRATIONS } from './migrations';

export const FORMAT_VERSION = MIGRATIONS.length + 1;
