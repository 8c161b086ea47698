import type {en} from '../en';

export const booking: typeof en.booking = {};
