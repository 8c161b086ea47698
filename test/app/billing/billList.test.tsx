import {screen, waitFor} from '@testing-library/react-native';
import {PAGE_SIZE} from '../../../src/services/queries/definitions';
import {createTestUser, seedBill, seedCopies, seedRequest} from '../../helpers/seed';
import {
  disconnectNetwork,
  failNextCall,
  getListRowCount,
  pressButton,
  renderApp,
  waitForSharedFile,
} from '../helpers';

const JUNE_2025 = Date.parse('2025-06-15T12:00Z');
const JUNE_2026 = Date.parse('2026-06-15T12:00Z');

let user;

beforeEach(async () => {
  user = await createTestUser({createdAt: JUNE_2025});
});

async function seedFullPage() {
  const bill = await seedBill({userId: user.id, status: 'paid', issuedAt: JUNE_2026});
  await seedCopies(`bills/${bill.id}`, PAGE_SIZE - 1);
}

it('shows the empty state, without Export', async () => {
  await renderApp(user, {name: 'BillList'});

  expect(await screen.findByText('No bills yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Export'})).not.toBeOnTheScreen();
});

it('lists the newest bill first', async () => {
  await seedBill({userId: user.id, status: 'paid', issuedAt: JUNE_2025});
  await seedBill({userId: user.id, issuedAt: JUNE_2026});

  await renderApp(user, {name: 'BillList'});

  await screen.findByText('15 Jun 2025');
  const [firstRow, secondRow] = screen.getAllByRole('button', {name: /\$68\.20/});
  expect(firstRow).toHaveTextContent(/15 Jun 2026.*Unpaid/);
  expect(secondRow).toHaveTextContent(/15 Jun 2025.*Paid/);
});

it('shows the asset, total, date, reference and status of a bill', async () => {
  const request = await seedRequest({userId: user.id, reference: 'SR-19846'});
  await seedBill({userId: user.id, requestId: request.id, issuedAt: JUNE_2026});

  await renderApp(user, {name: 'BillList'});

  await screen.findByText('Kitchen RO');
  expect(screen.getByRole('button', {name: /\$68\.20/})).toHaveTextContent(
    /Kitchen RO\$68\.20SR-19846 · 15 Jun 2026.*Unpaid/,
  );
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

  await waitFor(() => expect(getListRowCount()).toBe(31));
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

    await disconnectNetwork();

    expect(await screen.findByText('Connect to the internet to export bills.')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Export 2026'})).toBeDisabled();
  });
});
