export const billing = {
  statuses: {
    issued: 'Unpaid',
    paid: 'Paid',
    void: 'Void',
  },
};
