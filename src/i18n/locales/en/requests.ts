export const requests = {
  list: {
    open: 'Open',
    openWithCount: 'Open ({{requestCount}})',
    history: 'History',
  },
  empty: {
    open: {
      title: 'No open requests',
      message: 'Book a service and follow it here.',
    },
    history: {
      title: 'No past requests',
      message: 'Once a visit is completed or cancelled, you will find it here.',
    },
  },
  noMatch: {
    title: 'No matching requests',
    open: '{{nickname}} has no open request.',
    history: '{{nickname}} has no past requests.',
  },
  filter: {
    title: 'Filter by asset',
    label: 'Filter by asset: {{selection}}',
    allAssets: 'All assets',
    clear: 'Clear filter',
  },
  detail: {
    title: 'Request',
    technician: 'Your technician',
    description: 'Problem description',
    assetDeleted: 'Deleted',
  },
  confirmation: {
    title: 'Booking sent',
    message: 'The service team will confirm your visit.',
  },
  missedVisit: {
    title: 'This slot has passed',
    message: 'If nobody came, we are sorry. Contact the service team or pick a new time.',
    status: 'No visit recorded',
  },
  actions: {
    addToCalendar: 'Add to calendar',
    reschedule: 'Reschedule',
    cancel: 'Cancel request',
    viewBill: 'View bill',
    bookAgain: 'Book again',
    connectToChange: 'Connect to the internet to reschedule or cancel.',
  },
  timeline: {
    title: 'Timeline',
    empty: 'No updates yet',
    connectToLoad: 'Connect to the internet to see the timeline.',
    rescheduled: 'Rescheduled',
    reason: 'Reason: {{reason}}',
    customer: {
      booked: 'Booked by you',
      rescheduled: 'You picked a new time.',
      cancelled: 'You cancelled this visit.',
    },
    service_team: {
      booked: 'Booked by the service team',
      rescheduled: 'The service team moved your visit.',
      cancelled: 'The service team cancelled this visit.',
    },
    defaultNotes: {
      confirmed: 'Your slot is confirmed.',
      assigned: 'A technician is assigned to your visit.',
      in_progress: 'The technician started work.',
      completed: 'The technician finished the job.',
    },
  },
  bills: {
    title: 'Bill for {{amount}}',
    connectToLoad: 'Connect to the internet to check for a bill.',
    notIssuedTitle: 'Bill not issued yet',
    notIssuedMessage: 'It will appear here when it is ready.',
  },
  cancel: {
    title: 'Cancel this visit?',
    message: 'Your slot on {{date}} will be offered to others.',
    missedVisitMessage: 'You can book again whenever you like.',
    reasonLabel: 'Reason for cancelling',
    reasons: {
      resolved: 'The problem went away',
      unavailable: 'I will not be there',
      mistake: 'I booked by mistake',
      other: 'Another reason',
    },
    reasonRequired: 'Choose a reason.',
    otherReasonLabel: 'Your reason',
    keep: 'Keep my visit',
    connectToCancel: 'Connect to the internet to cancel.',
    workStartedTitle: 'Work has already started',
    workStartedMessage:
      'This visit can no longer be cancelled here. If something is wrong, tell your technician or the service team.',
    backToRequest: 'Back to request',
  },
};
