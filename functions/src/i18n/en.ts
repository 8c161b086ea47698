import type {Messages} from './Messages';

export const en: Messages = {
  serviceTypes: {
    installation: 'installation',
    maintenance: 'routine maintenance',
    repair: 'repair',
    consumable_change: 'filter or membrane change',
    inspection: 'inspection',
  },
  today: 'today',
  tomorrow: 'tomorrow',
  statusTitles: {
    requested: 'Visit requested',
    confirmed: 'Booking confirmed',
    assigned: 'Technician assigned',
    in_progress: 'Work has started',
    completed: 'Service completed',
    cancelled: 'Booking cancelled',
  },
  statusBodies: {
    requested: ({asset, startTime}) => `${asset}, ${startTime}. Waiting for confirmation.`,
    confirmed: ({asset, startTime}) => `${asset}, ${startTime}.`,
    assigned: ({asset, startTime, technician = 'A technician'}) =>
      `${technician} will service ${asset} on ${startTime}.`,
    in_progress: ({asset, startTime, technician = 'A technician'}) =>
      `${technician} is working on ${asset}, booked for ${startTime}.`,
    completed: ({asset, startTime, technician = 'A technician'}) =>
      `${technician} finished work on ${asset}, booked for ${startTime}.`,
    cancelled: ({asset, startTime}) => `The visit for ${asset} on ${startTime} is cancelled.`,
  },
  formatSupersededBody: ({asset}) =>
    `This was for the previous time. The visit for ${asset} has since been rescheduled.`,
  finalReminderTitle: 'Visit in 2 hours',
  formatReminderTitle: ({day}) => `Visit ${day}`,
  formatReminderBody: ({asset, service, day, timeRange}) =>
    `${asset} ${service}, ${day} ${timeRange}.`,
  formatTechnician: technician => `Your technician is ${technician}.`,
  formatReference: reference => `Reference: ${reference}`,
  emailFooter: 'You can turn these messages off under Profile in the Permea app.',
};
