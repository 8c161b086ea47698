export const notifications = {
  markAllRead: 'Mark all read',
  unread: 'Unread',
  empty: {
    title: 'No notifications yet',
    message: 'Reminders and updates about your visits will appear here.',
  },
  undetermined: {
    message: 'Get reminders and status updates for your visits.',
    action: 'Turn on',
  },
  denied: {
    message: 'Notifications are off, so you may miss a visit.',
    action: 'Open settings',
  },
  prompt: {
    title: 'Stay up to date',
    message: 'Your request is in. Allow notifications to hear what happens next.',
    status: {
      title: 'Status updates',
      subtitle: 'When we confirm and assign a technician',
    },
    reminder: {
      title: 'Appointment reminders',
      subtitle: '24 hours and 2 hours before the visit',
    },
    allow: 'Turn on notifications',
    dismiss: 'Not now',
  },
};
