import type {Notification} from '@permea/domain';
import {generateDocumentId, writeDocument, type OwnedFields} from './documents';

export function seedNotification(fields: OwnedFields<Notification>): Promise<Notification> {
  return writeDocument<Notification>('notifications', {
    id: generateDocumentId(),
    kind: 'status',
    title: 'Booking confirmed',
    body: 'Kitchen RO, Tue, 12 Jan, 10:00 AM.',
    sentAt: Date.now(),
    read: false,
    ...fields,
  });
}
