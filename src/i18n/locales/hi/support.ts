import type {en} from '../en';

export const support: typeof en.support = {};
