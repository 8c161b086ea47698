import {screen} from '@testing-library/react-native';
import Toast from 'react-native-toast-message';
import {callFunction} from '../../../src/services/callables';
import {createTestUser, getGiftCard, seedGiftCard} from '../../helpers/seed';
import {
  disconnectNetwork,
  dropNextResponse,
  fillField,
  firebase,
  pressButton,
  renderApp,
} from '../helpers';

const UNKNOWN_CODE = 'ZZZZZZZZZZZZZZZZ';

let user;

beforeEach(async () => {
  user = await createTestUser();
});

const renderGiftCardList = () => renderApp(user, {name: 'GiftCardList'});

async function submitCode(code: string) {
  await fillField('Gift card code', code);
  await pressButton('Add gift card');
}

describe('list', () => {
  it('shows the empty state', async () => {
    await renderGiftCardList();

    expect(await screen.findByText('No gift cards yet')).toBeOnTheScreen();
  });

  it('shows the balance and expiry of an active card', async () => {
    await seedGiftCard({userId: user.id, initialValue: 50, balance: 35});

    await renderGiftCardList();

    expect(await screen.findByText('$35.00')).toBeOnTheScreen();
    expect(screen.getByText('of $50.00')).toBeOnTheScreen();
    expect(screen.getByText('Valid until 31 Dec 2099')).toBeOnTheScreen();
  });

  it.each([
    ['Used up', {balance: 0, status: 'used_up'}],
    ['Expired', {expiresAt: '2020-03-31', status: 'active'}],
  ])('lists a card as %s', async (expectedStatus, fields) => {
    await seedGiftCard({userId: user.id, ...fields});

    await renderGiftCardList();

    expect(await screen.findByText(expectedStatus)).toBeOnTheScreen();
    expect(screen.queryByText(/^Valid until/)).not.toBeOnTheScreen();
  });
});

describe('code form', () => {
  beforeEach(renderGiftCardList);

  it('groups a pasted code in fours', async () => {
    await fillField('Gift card code', 'abcd-efgh 2345-jkmn');

    expect(screen.getByLabelText('Gift card code')).toHaveDisplayValue('ABCD EFGH 2345 JKMN');
  });

  it('claims a code that is typed in lower case with dashes', async () => {
    const giftCard = await seedGiftCard();

    await submitCode(giftCard.code.toLowerCase().replace(/.{4}/g, '$&-'));

    expect(await screen.findByText('Gift card added')).toBeOnTheScreen();
    expect(await getGiftCard(giftCard.id)).toMatchObject({userId: user.id});
  });

  it('clears the field after a claim', async () => {
    const giftCard = await seedGiftCard();

    await submitCode(giftCard.code);
    await screen.findByText('Gift card added');

    expect(screen.getByLabelText('Gift card code')).toHaveDisplayValue('');
  });

  it('reports a card that is already in the account', async () => {
    const giftCard = await seedGiftCard({userId: user.id});
    await screen.findByText('$20.00');

    await submitCode(giftCard.code);

    expect(await screen.findByText('This gift card is already in your account.')).toBeOnTheScreen();
  });

  it.each([
    ['ABCD EFGH', 'A gift card code has 16 letters and digits.'],
    ['ZZZZ ZZZZ ZZZZ ZZZZ', 'We do not know this code. Check it and try again.'],
  ])('keeps %s in the field and shows "%s"', async (code, expectedMessage) => {
    await submitCode(code);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText('Gift card code')).toHaveDisplayValue(code);
  });

  it.each([
    ['Code already used', {userId: 'other-user'}],
    ['This gift card has expired.', {expiresAt: '2020-03-31'}],
    ['This gift card has no balance left.', {balance: 0, status: 'used_up'}],
  ])('shows "%s" under the field, not in a toast', async (expectedMessage, fields) => {
    const giftCard = await seedGiftCard(fields);
    const showToast = jest.spyOn(Toast, 'show').mockClear();

    await submitCode(giftCard.code);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(showToast).not.toHaveBeenCalled();
  });

  it('shows the rate limit after ten failed claims', async () => {
    for (let claimCount = 0; claimCount < 10; claimCount += 1) {
      await expect(callFunction(firebase, 'claimGiftCard', {code: UNKNOWN_CODE})).rejects.toThrow();
    }

    await submitCode(UNKNOWN_CODE);

    expect(await screen.findByText(/^Too many attempts/)).toBeOnTheScreen();
  });

  it('succeeds when Retry follows a lost response', async () => {
    const giftCard = await seedGiftCard();
    dropNextResponse('claimGiftCard');
    await submitCode(giftCard.code);

    await pressButton('Retry');

    expect(await screen.findByText('Gift card added')).toBeOnTheScreen();
  });

  it('is disabled offline, with the reason', async () => {
    await screen.findByText('No gift cards yet');

    await disconnectNetwork();

    expect(
      await screen.findByText('Connect to the internet to add a gift card.'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Add gift card'})).toBeDisabled();
  });
});
