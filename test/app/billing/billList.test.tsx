import {FlashList} from '@shopify/flash-list';
import {screen, waitFor} from '@testing-library/react-native';
import {PAGE_SIZE} from '../../../src/services/queries/definitions';
import {createTestUser, seedBill, seedRequest} from '../../helpers/seed';
import {device, failNextCall, goOffline, pressButton, renderApp} from '../helpers';

const JUNE_2025 = Date.parse('2025-06-15T12:00Z');
const JUNE_2026 = Date.parse('2026-06-15T12:00Z');

let user;

beforeEach(async () => {
  user = await createTestUser({createdAt: JUNE_2025});
});

function seedFullPage() {
  return Promise.all(
    Array.from({length: PAGE_SIZE}, () =>
      seedBill({userId: user.id, status: 'paid', issuedAt: JUNE_2026}),
    ),
  );
}

async function waitForSharedFile() {
  await waitFor(() => expect(device.fileClient.sharedFiles).toHaveLength(1));
  return device.fileClient.sharedFiles[0];
}

it('shows the empty state, without Export', async () => {
  await renderApp(user, {name: 'BillList'});

  expect(await screen.findByText('No bills yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Export'})).toBeNull();
});

it('lists the newest bill first, with its asset, total, date, reference and status', async () => {
  const request = await seedRequest({userId: user.id, reference: 'SR-19846'});
  await seedBill({userId: user.id, status: 'paid', issuedAt: JUNE_2025});
  await seedBill({userId: user.id, requestId: request.id, issuedAt: JUNE_2026});

  await renderApp(user, {name: 'BillList'});
  await screen.findByText('Kitchen RO');

  const [firstRow, secondRow] = screen.getAllByRole('button', {name: /\$68\.20/});
  expect(firstRow).toHaveTextContent(/Kitchen RO\$68\.2015 Jun 2026SR-19846.*Unpaid/);
  expect(secondRow).toHaveTextContent(/15 Jun 2025.*Paid/);
});

it('opens a bill', async () => {
  await seedBill({userId: user.id});
  await renderApp(user, {name: 'BillList'});

  await pressButton(/\$68\.20/);

  expect(await screen.findByLabelText('Total, $68.20')).toBeOnTheScreen();
});

it('loads the next page', async () => {
  await seedFullPage();
  await seedBill({userId: user.id, status: 'paid', issuedAt: JUNE_2025});
  await renderApp(user, {name: 'BillList'});

  await pressButton('Show more');

  // The list mounts only the rows near the viewport.
  await waitFor(() => expect(screen.UNSAFE_getByType(FlashList).props.data).toHaveLength(31));
});

describe('export', () => {
  it('shares the CSV of a year whose bills are beyond the loaded page', async () => {
    await seedFullPage();
    await seedBill({userId: user.id, issuedAt: JUNE_2025, invoiceNumber: 'INV-7'});
    await renderApp(user, {name: 'BillList'});

    await pressButton('Export');
    await pressButton('Export 2025');

    expect(await waitForSharedFile()).toEqual({
      path: 'exports/Bills-2025.csv',
      mimeType: 'text/csv',
      content: expect.stringContaining('INV-7,2025-06-15'),
    });
  });

  it('repeats a failed export on Retry', async () => {
    await seedBill({userId: user.id, issuedAt: JUNE_2026});
    await renderApp(user, {name: 'BillList'});
    failNextCall('getBillsCsv');
    await pressButton('Export');
    await pressButton('Export 2026');

    await pressButton('Retry');

    expect(await waitForSharedFile()).toMatchObject({path: 'exports/Bills-2026.csv'});
  });

  it('is disabled offline, with the reason', async () => {
    await seedBill({userId: user.id, issuedAt: JUNE_2026});
    await renderApp(user, {name: 'BillList'});
    await pressButton('Export');

    await goOffline();

    expect(await screen.findByText('Connect to the internet to export bills.')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Export 2026'})).toBeDisabled();
  });
});
