import type {en} from '../en';

export const billing: typeof en.billing = {
  statuses: {
    issued: 'बकाया',
    paid: 'भुगतान हुआ',
    void: 'निरस्त',
  },
};
