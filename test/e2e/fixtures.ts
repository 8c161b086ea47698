import {test as baseTest, expect, type Page} from '@playwright/test';
import {inMemoryPersistence, signInWithEmailAndPassword} from 'firebase/auth';
import {createEmulatorClients} from '../../dev/createEmulatorClients';
import {LOCAL_HOST} from '../../dev/settings';
import {getRouteStackEntry, type Route} from '../helpers/routeStack';
import type {Credentials} from '../helpers/seed';

type Name = string | RegExp;

const {auth} = createEmulatorClients(LOCAL_HOST, inMemoryPersistence);

async function getAuthEntry({email, password}: Credentials) {
  const {user} = await signInWithEmailAndPassword(auth, email, password);
  return {
    name: `firebase:authUser:${auth.config.apiKey}:${auth.name}`,
    value: JSON.stringify(user),
  };
}

/** Locates only what is on the topmost screen: the navigators keep the others mounted. */
export class AppPage {
  constructor(
    readonly page: Page,
    private readonly origin: string,
  ) {}

  /** Opens the app signed out, or as `user` on `route` (Home by default). */
  async open(user?: Credentials, route?: Route) {
    if (user) {
      const localStorage = [
        await getAuthEntry(user),
        ...(route ? [getRouteStackEntry(user.id, route)] : []),
      ];
      await this.page
        .context()
        .setStorageState({cookies: [], origins: [{origin: this.origin, localStorage}]});
    }
    await this.page.goto('/');
  }

  /** Relaunches on Home. The app's own files load even offline, as they do on a phone. */
  async restart() {
    // Chromium treats a fulfilled page as a public site, which needs permission to reach the emulators.
    await this.page.context().grantPermissions(['local-network-access']);
    await this.page.route(`${this.origin}/**`, async route =>
      route.fulfill({response: await route.fetch()}),
    );
    await this.page.goto('/');
  }

  getButton = (name: Name) => this.page.getByRole('button', {name, exact: true});
  getTab = (name: Name) => this.page.getByRole('tab', {name, exact: true});
  getRadio = (name: Name) => this.page.getByRole('radio', {name, exact: true});
  getField = (name: Name) => this.page.getByRole('textbox', {name, exact: true});
  getHeading = (name: Name) => this.page.getByRole('heading', {name, exact: true});
  getText = (text: Name) =>
    this.page
      .getByText(text, {exact: true})
      .and(this.page.locator(':not([aria-hidden=true] *):visible'));
}

export const test = baseTest.extend<{app: AppPage}>({
  app: async ({page, baseURL}, use) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', error => pageErrors.push(error));
    await use(new AppPage(page, baseURL));
    await page.unrouteAll({behavior: 'ignoreErrors'});
    expect(pageErrors).toEqual([]);
  },
});

export {expect};
