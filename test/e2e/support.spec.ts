import {adminFirestore} from '../helpers/admin';
import {createTestUser} from '../helpers/seed';
import {expect, test} from './fixtures';

const articleRef = adminFirestore.collection('articles').doc();

test.afterEach(() => articleRef.delete());

test('an article runs no script, event handler or redirect', async ({app, page}) => {
  await articleRef.set({
    section: 'faq',
    title: 'Untrusted markup',
    updatedAt: new Date(),
    body: `
      <meta http-equiv="refresh" content="0;url=/redirected">
      <p onclick="this.remove()">Intact paragraph</p>
      <script>document.body.replaceChildren()</script>
      <img src="data:image/png," alt="" onerror="document.body.replaceChildren()">
      <a href="javascript:document.body.replaceChildren()">Script link</a>`,
  });
  await app.open(await createTestUser(), {name: 'Article', params: {articleId: articleRef.id}});
  const frame = page.getByTitle('Untrusted markup').contentFrame();

  await frame.getByText('Intact paragraph').click();
  await frame.getByText('Script link').click();

  await expect(frame.getByText('Intact paragraph')).toBeVisible();
  // The preview's sandbox also blocks scripts, so check that the app itself removed the markup.
  await expect(
    frame.locator('script, [http-equiv=refresh], [onclick], [onerror], [href]'),
  ).toHaveCount(0);
});
