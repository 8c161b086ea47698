import {FieldValue, type Firestore} from 'firebase-admin/firestore';
import {ARTICLES_DIRECTORY, readArticles} from './readArticles';

/**
 * Writes `content/articles/` to the `articles` collection in one atomic batch, and returns the
 * article count. It deletes nothing, because the back office may publish its own articles.
 */
export async function uploadArticles(firestore: Firestore): Promise<number> {
  const articles = readArticles(ARTICLES_DIRECTORY);
  const batch = firestore.batch();
  for (const {id, ...fields} of articles) {
    batch.set(firestore.collection('articles').doc(id), {
      ...fields,
      updatedAt: FieldValue.serverTimestamp(),
    });
  }
  await batch.commit();
  return articles.length;
}
