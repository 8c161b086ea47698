import type {en} from '../en';

export const billing: typeof en.billing = {};
