import {assignTechnician} from '../../dev/backOffice/requests';
import {adminFirestore} from '../helpers/admin';
import {createTestUser, getUser, getSentNotifications, seedRequest} from '../helpers/seed';
import {expect, test} from './fixtures';

test('acceptance 6: an assignment sends a push and updates the open request', async ({
  app,
  page,
}) => {
  const user = await createTestUser();
  const {id: requestId, reference} = await seedRequest({userId: user.id, status: 'confirmed'});
  // The confirmation's own notification must not arrive during the test.
  await expect.poll(() => getSentNotifications(user.id)).toHaveLength(1);
  await app.open(user, {name: 'RequestDetail', params: {requestId}});
  await expect(page.getByRole('listitem')).toHaveCount(2);
  await expect.poll(async () => (await getUser(user.id)).pushTokens).toHaveLength(1);

  await assignTechnician(adminFirestore, {reference, technicianName: 'Mei Tan'});

  await expect(app.getButton(/^Technician assigned Mei Tan will service Kitchen RO/)).toBeVisible();
  await expect(page.getByRole('listitem')).toHaveCount(3);
  await expect(app.getText('Mei Tan')).toBeVisible();
});
