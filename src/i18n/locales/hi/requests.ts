import type {en} from '../en';

export const requests: typeof en.requests = {};
