import {screen, waitFor} from '@testing-library/react-native';
import * as subscriptions from '../../../src/services/queries/subscribeToQuery';
import {adminFirestore} from '../../helpers/admin';
import {createTestUser, seedAsset, seedCopies, seedRequest} from '../../helpers/seed';
import {
  fillField,
  getListRowCount,
  pressButton,
  pressRadio,
  pressTab,
  renderApp,
  spyOnErrorLog,
} from '../helpers';

let user;

beforeEach(async () => {
  user = await createTestUser();
});

const renderRequestList = () => renderApp(user, {name: 'Requests'});

async function seedSkidRequest(fields = {}) {
  const skid = await seedAsset({userId: user.id, type: 'skid', nickname: 'Plant skid'});
  return seedRequest({userId: user.id, assetId: skid.id, ...fields});
}

async function selectAssetFilter(name: RegExp) {
  await pressButton(/^Filter by asset/);
  await pressRadio(name);
}

function waitForReferences(expectedReferences: string[]) {
  return waitFor(() => {
    const references = screen.getAllByText(/^SR-\d+$/).map(text => text.props.children);
    expect(references).toEqual(expectedReferences);
  });
}

describe('tabs', () => {
  it('shows the asset, status, date and reference of a request', async () => {
    const {reference} = await seedRequest({
      userId: user.id,
      slotStart: Date.parse('2099-01-13T16:00Z'),
    });

    await renderRequestList();

    expect(await screen.findByRole('button', {name: reference})).toHaveTextContent(
      /Kitchen RO.*Requested.*Tue, 13 Jan, 10:00 AM – 12:00 PM/,
    );
  });

  it.each([
    ['Open (1)', 'SR-10001'],
    ['History', 'SR-10002'],
  ])('lists under %s only %s', async (tab, expectedReference) => {
    await seedRequest({userId: user.id, reference: 'SR-10001'});
    await seedRequest({userId: user.id, reference: 'SR-10002', status: 'cancelled'});
    await renderRequestList();

    await pressTab(tab);

    await waitForReferences([expectedReference]);
  });

  it.each([
    ['Open (0)', 'No open requests'],
    ['History', 'No past requests'],
  ])('shows under an empty %s tab %j', async (tab, expectedTitle) => {
    await renderRequestList();

    await pressTab(tab);

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  it('returns to Open when "See all" is pressed on Home', async () => {
    const {reference} = await seedRequest({userId: user.id});
    await renderRequestList();
    await pressTab('History');
    await pressTab('Home');

    await pressButton('See all');

    await waitForReferences([reference]);
  });

  it('loads the second page of History', async () => {
    const request = await seedRequest({userId: user.id, status: 'cancelled'});
    await seedCopies(`requests/${request.id}`, 31, index => ({reference: `SR-${20_000 + index}`}));
    await renderRequestList();
    await pressTab('History');
    await waitFor(() => expect(getListRowCount()).toBe(30));

    await pressButton('Show more');

    await waitFor(() => expect(getListRowCount()).toBe(32));
  });
});

describe('asset filter', () => {
  it.each([
    ['Open (2)', 'requested'],
    ['History', 'cancelled'],
  ])('limits %s to the selected asset', async (tab, status) => {
    await seedRequest({userId: user.id, status});
    const {reference} = await seedSkidRequest({status});
    await renderRequestList();
    await pressTab(tab);

    await selectAssetFilter(/Plant skid/);

    await waitForReferences([reference]);
  });

  it('can be cleared when no request matches', async () => {
    const {reference} = await seedSkidRequest();
    await seedAsset({userId: user.id, nickname: 'Garage RO'});
    await renderRequestList();
    await selectAssetFilter(/Garage RO/);
    await screen.findByText('Garage RO has no open request.');

    await pressButton('Clear filter');

    await waitForReferences([reference]);
  });

  it('resets when its asset is deleted', async () => {
    const {reference} = await seedSkidRequest();
    const asset = await seedAsset({userId: user.id, nickname: 'Garage RO'});
    await renderRequestList();
    await selectAssetFilter(/Garage RO/);
    await screen.findByText('No matching requests');

    await adminFirestore.doc(`assets/${asset.id}`).delete();

    await waitForReferences([reference]);
    expect(screen.getByRole('button', {name: 'Filter by asset: All assets'})).toBeOnTheScreen();
  });

  it('finds one of 200 assets by search', async () => {
    const asset = await seedAsset({userId: user.id});
    await seedCopies(`assets/${asset.id}`, 199, index => ({nickname: `RO ${index}`}));
    await renderRequestList();
    await pressButton(/^Filter by asset/);

    await fillField('Search assets', '187');

    await waitFor(() => expect(screen.getByRole('radio')).toHaveTextContent(/RO 187/));
  });
});

describe('failures', () => {
  let subscribeSpy;

  afterEach(() => subscribeSpy?.mockRestore());

  /** Makes each listener on `requests` fail until `subscribeSpy` is restored. */
  function failRequestQueries() {
    spyOnErrorLog();
    const {subscribeToQuery} = subscriptions;
    subscribeSpy = jest
      .spyOn(subscriptions, 'subscribeToQuery')
      .mockImplementation((firebase, query, observer) => {
        if (query.collectionPath !== 'requests') {
          return subscribeToQuery(firebase, query, observer);
        }
        observer.onError(new Error('resource-exhausted'));
        return () => {};
      });
  }

  it('shows an error, not the empty state, when the list fails to load', async () => {
    failRequestQueries();

    await renderRequestList();

    expect(await screen.findByText('We could not load this')).toBeOnTheScreen();
    expect(screen.queryByText('No open requests')).not.toBeOnTheScreen();
  });

  it('loads the list on Retry', async () => {
    const {reference} = await seedRequest({userId: user.id});
    failRequestQueries();
    await renderRequestList();
    await screen.findByText('We could not load this');
    subscribeSpy.mockRestore();

    await pressButton('Retry');

    await waitForReferences([reference]);
  });

  it('skips a request that lacks a required field, and lists the others', async () => {
    spyOnErrorLog();
    const {reference} = await seedRequest({userId: user.id});
    await seedSkidRequest({updatedAt: undefined});

    await renderRequestList();

    await waitForReferences([reference]);
    expect(screen.getByText('1 item could not be shown.')).toBeOnTheScreen();
  });
});
