import type {en} from '../en';

export const profile: typeof en.profile = {};
