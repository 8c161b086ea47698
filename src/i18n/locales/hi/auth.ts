import type {en} from '../en';

export const auth: typeof en.auth = {};
