import type {Page} from '@playwright/test';
import {PORTS} from '../../dev/settings';

const FIRESTORE_URL_PATTERN = new RegExp(`:${PORTS.firestore}/`);

/** Leaves every later Firestore request unanswered. */
export function blockFirestore(page: Page) {
  return page.route(FIRESTORE_URL_PATTERN, () => {});
}

/** Redirects the queries on `collectionId`, by default all, to a collection that the rules deny. */
export function denyQueries(page: Page, collectionId = '') {
  return page.route(FIRESTORE_URL_PATTERN, route =>
    route.continue({
      postData: route
        .request()
        .postData()
        ?.replaceAll(encodeURIComponent(`"collectionId":"${collectionId}`), '$&denied'),
    }),
  );
}
