import {fireEvent, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {createTestUser, seedAsset} from '../../helpers/seed';
import {
  disconnectNetwork,
  fillField,
  pressButton,
  pressRadio,
  pressTab,
  renderApp,
  restartApp,
} from '../helpers';

let user;

beforeEach(async () => {
  user = await createTestUser();
  jest.mocked(Linking.openURL).mockReset().mockResolvedValue(undefined);
});

describe('Support', () => {
  beforeEach(() => renderApp(user, {name: 'Support'}));

  it('lists only the selected section', async () => {
    await pressRadio('Documentation');

    expect(await screen.findByText('Caring for your skid')).toBeOnTheScreen();
    expect(screen.queryByText('How do I book a service?')).not.toBeOnTheScreen();
  });

  it('filters Troubleshooting by asset type', async () => {
    await pressRadio('Troubleshooting');

    await pressRadio('Vessel');

    expect(await screen.findByText('Water feels hard again')).toBeOnTheScreen();
    expect(screen.queryByText('Water flows slowly')).not.toBeOnTheScreen();
  });

  it('shows the empty state for a search without results', async () => {
    await fillField('Search help', 'xylophone');

    expect(await screen.findByText('No articles found')).toBeOnTheScreen();
  });

  it('finds and opens a never-opened article after an offline restart', async () => {
    await screen.findByText('How do I book a service?');
    await disconnectNetwork();
    await restartApp();
    await pressTab('Support');

    await fillField('Search help', 'leek');
    await pressButton(/The purifier has a leak/);

    expect((await screen.findByTestId('HtmlView')).props.html).toContain('Close the feed valve.');
  });

  it.each([
    ['Call +1 217 555 0100', 'tel:+12175550100'],
    ['E-mail support@example.com', 'mailto:support@example.com'],
  ])('%s opens %s', async (buttonName, expectedUrl) => {
    await pressButton(buttonName);

    expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
  });
});

describe('Article', () => {
  const renderArticle = (articleId: string) =>
    renderApp(user, {name: 'Article', params: {articleId}});

  it('opens only web, phone and e-mail links', async () => {
    const allowedUrls = [
      'https://example.com',
      'http://example.com',
      'tel:100',
      'mailto:a@example.com',
    ];
    await renderArticle('ro-leak');
    const htmlView = await screen.findByTestId('HtmlView');

    for (const url of [...allowedUrls, 'javascript:alert(1)', 'file:///a', 'permea://requests/1']) {
      fireEvent(htmlView, 'linkPress', url);
    }

    expect(jest.mocked(Linking.openURL).mock.calls.flat()).toEqual(allowedUrls);
  });

  it('starts a booking from a guide', async () => {
    await seedAsset({userId: user.id});
    await renderArticle('ro-leak');
    await screen.findByTestId('HtmlView');

    await pressButton('Book service');

    expect(await screen.findByText('Step 1 of 5')).toBeOnTheScreen();
  });

  it('offers no booking in an FAQ', async () => {
    await renderArticle('faq-account');
    await screen.findByTestId('HtmlView');

    expect(screen.queryByRole('button', {name: 'Book service'})).not.toBeOnTheScreen();
  });

  it('shows "Not found" for an unknown articleId', async () => {
    await renderArticle('missing');

    expect(await screen.findByText('Not found')).toBeOnTheScreen();
  });

  it('returns from a suggested guide to the booking draft', async () => {
    const asset = await seedAsset({userId: user.id});
    await renderApp(user, {name: 'AssetDetail', params: {assetId: asset.id}});
    await pressButton('Book service');
    await pressRadio('Repair');
    await fillField(/Describe the problem/, 'Low flow since Monday');
    await pressButton('Try first: Water flows slowly');
    await screen.findByTestId('HtmlView');

    await pressButton('Book service');

    expect(await screen.findByDisplayValue('Low flow since Monday')).toBeOnTheScreen();
  });
});

describe('Urgent help', () => {
  it('shows the steps for the selected problem', async () => {
    await renderApp(user, {name: 'UrgentHelp'});

    await pressTab('Overflow');

    expect(await screen.findByText('Switch off the pump')).toBeOnTheScreen();
  });

  it('shows the steps signed out and offline, with an empty cache', async () => {
    await disconnectNetwork();
    await renderApp();

    await pressButton(/Leak or no water/);

    expect(await screen.findByText('Switch off the power')).toBeOnTheScreen();
  });

  it('shows the cached contact details signed out and offline', async () => {
    await renderApp();
    await pressButton(/Leak or no water/);
    await screen.findByText('Prairie Water Services');
    await disconnectNetwork();
    await restartApp();

    await pressButton(/Leak or no water/);

    expect(await screen.findByText('Call +1 217 555 0100')).toBeOnTheScreen();
    expect(screen.getByText('support@example.com')).toBeOnTheScreen();
    expect(screen.getByText('Monday to Saturday, 8:00 AM – 5:00 PM')).toBeOnTheScreen();
  });
});
