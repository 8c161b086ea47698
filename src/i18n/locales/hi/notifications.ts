import type {en} from '../en';

export const notifications: typeof en.notifications = {};
