export const home = {
  greeting: 'Hello, {{name}}',
  today: 'today',
  inDays_one: 'tomorrow',
  inDays_other: 'in {{count}} days',
  openRequests: 'Open requests',
  howItWorks: 'How it works',
  seeAll: 'See all',
  appointment: {
    next: 'Next appointment',
    now: 'Happening now',
  },
  noAppointment: {
    title: 'No visit coming up',
    message: 'Book one whenever your equipment needs care.',
  },
  attention: {
    title: 'Needs your attention',
    finishBooking: 'Finish your booking',
    amountToPay: '{{amount}} to pay',
    serviceDue: 'Service due',
    serviceOverdue: 'Service overdue',
    overdueDays_one: 'by {{count}} day',
    overdueDays_other: 'by {{count}} days',
    book: 'Book',
    bookAsset: 'Book {{nickname}}',
  },
  features: {
    booking: {
      title: 'Pick a time that suits you',
      subtitle: 'Up to 60 days ahead',
    },
    timeline: {
      title: 'Follow every step',
      subtitle: 'From request to finished job',
    },
    bills: {
      title: 'Keep bills in one place',
      subtitle: 'Itemised, with PDF invoices',
    },
  },
};
