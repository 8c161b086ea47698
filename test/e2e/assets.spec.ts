import {createTestUser} from '../helpers/seed';
import {expect, test} from './fixtures';

test('acceptance 1: an empty account leads from Home to the asset form', async ({app}) => {
  await app.open(await createTestUser());
  await expect(app.getHeading('Add your first asset to book a service')).toBeVisible();

  await app.getButton('Add asset').click();

  await expect(app.getField('Nickname')).toBeVisible();
});
