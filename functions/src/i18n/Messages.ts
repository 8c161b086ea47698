import type {RequestStatus, ServiceType} from '@permea/domain';

/** A request's details, formatted in the recipient's language and the provider's time zone. */
export type VisitText = {
  asset: string;
  service: string;
  technician: string | undefined;
  /** Tue, 12 Jan, 10:00 AM */
  startTime: string;
  /** today, tomorrow, or Tue, 12 Jan */
  day: string;
  /** 8:00 – 10:00 AM */
  timeRange: string;
};

export type Messages = {
  serviceTypes: Record<ServiceType, string>;
  today: string;
  tomorrow: string;
  statusTitles: Record<RequestStatus, string>;
  statusBodies: Record<RequestStatus, (visit: VisitText) => string>;
  formatSupersededBody: (visit: VisitText) => string;
  finalReminderTitle: string;
  formatReminderTitle: (visit: VisitText) => string;
  formatReminderBody: (visit: VisitText) => string;
  formatTechnician: (technician: string) => string;
  formatReference: (reference: string) => string;
  emailFooter: string;
};
