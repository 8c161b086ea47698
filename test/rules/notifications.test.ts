import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';
import {deleteField} from 'firebase/firestore';
import {
  ALL_CLIENTS,
  NON_OWNERS,
  OTHER_USER_ID,
  OWNER_ID,
  setUpRulesEnvironment,
} from './rulesEnvironment';

const {clients, seedDocument} = setUpRulesEnvironment('notifications');

const NOTIFICATION_PATH = 'notifications/notification-1';
const NOTIFICATION = {userId: OWNER_ID, kind: 'status', title: 'Booking confirmed', read: false};

function updateNotification(fields, clientName = 'owner') {
  return clients[clientName].doc(NOTIFICATION_PATH).update(fields);
}

beforeEach(() => seedDocument(NOTIFICATION_PATH, NOTIFICATION));

it.each([true, false])('allows the owner to set read to %s', read =>
  assertSucceeds(updateNotification({read})),
);

it.each(NON_OWNERS)('denies %s an update of read', name =>
  assertFails(updateNotification({read: true}, name)),
);

it('denies a read value that is not a boolean', () =>
  assertFails(updateNotification({read: 'true'})));

it('denies removing read', () => assertFails(updateNotification({read: deleteField()})));

it.each([
  ['userId', OTHER_USER_ID],
  ['requestId', 'request-2'],
  ['kind', 'reminder'],
  ['requestStatus', 'completed'],
  ['title', 'Changed'],
  ['body', 'Changed'],
  ['sentAt', new Date(0)],
])('denies an update of %s', (field, value) =>
  assertFails(updateNotification({read: true, [field]: value})),
);

it.each(ALL_CLIENTS)('denies create to %s', name =>
  assertFails(clients[name].collection('notifications').add(NOTIFICATION)),
);

it.each(ALL_CLIENTS)('denies delete to %s', name =>
  assertFails(clients[name].doc(NOTIFICATION_PATH).delete()),
);
