import {createTestUser, seedAsset} from '../helpers/seed';
import {expect, test} from './fixtures';

const VIEWPORT = {width: 320, height: 568};
const SYSTEM_BAR_HEIGHT = 34;

test.use({viewport: VIEWPORT});

test.beforeEach(async ({page, context}) => {
  const session = await context.newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {insets: {bottom: SYSTEM_BAR_HEIGHT}});
});

async function getBottomEdge(locator) {
  const {y, height} = await locator.boundingBox();
  return y + height;
}

test("a list's last row scrolls clear of the floating tab bar", async ({app, page}) => {
  const user = await createTestUser();
  for (const unitNumber of [1, 2, 3, 4, 5, 6]) {
    await seedAsset({userId: user.id, nickname: `Unit ${unitNumber}`});
  }
  await app.open(user, {name: 'Assets'});
  await app.getText('Unit 1').hover();
  const tabBar = await page.getByRole('tablist').boundingBox();

  await expect(async () => {
    await page.mouse.wheel(0, 10_000);
    expect(await getBottomEdge(app.getButton(/Unit 6/))).toBeLessThan(tabBar.y);
  }).toPass({timeout: 30_000});
});

test('a footer button is above the system bar', async ({app}) => {
  await app.open(await createTestUser(), {name: 'AssetAdd'});

  await expect
    .poll(() => getBottomEdge(app.getButton('Save asset')))
    .toBeLessThan(VIEWPORT.height - SYSTEM_BAR_HEIGHT);
});
