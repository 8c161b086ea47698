import {DAY_MS} from '@permea/domain';
import {screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {assignTechnician, confirmRequest} from '../../../dev/backOffice/requests';
import {adminFirestore} from '../../helpers/admin';
import {
  createTestUser,
  generateDocumentId,
  seedBill,
  seedRequest,
  seedStatusEvent,
} from '../../helpers/seed';
import {disconnectNetwork, pressButton, pressTab, renderApp, waitForSharedFile} from '../helpers';
import {renderRequest} from './renderRequest';

describe('timeline', () => {
  it('has one row per StatusEvent, oldest first', async () => {
    await renderRequest({status: 'confirmed'});

    const rows = screen.getAllByRole('listitem');

    expect(rows).toHaveLength(2);
    expect(rows[0]).toHaveTextContent(/Requested.*\d:\d\d [AP]M.*Booked by you/);
    expect(rows[1]).toHaveTextContent(/Confirmed.*Your slot is confirmed/);
  });

  it("shows an assignment's note and technician as they arrive", async () => {
    const {reference} = await renderRequest({status: 'confirmed'});

    await assignTechnician(adminFirestore, {
      reference,
      technicianName: 'Mei Tanaka',
      note: 'Mei will bring a filter.',
    });

    expect(await screen.findByText('Mei will bring a filter.')).toBeOnTheScreen();
    expect(await screen.findByText('Mei Tanaka')).toBeOnTheScreen();
  });

  it('describes a repeated `requested` event as a reschedule', async () => {
    const request = await renderRequest();

    await seedStatusEvent({requestId: request.id, status: 'requested', by: 'customer'});

    expect(await screen.findByRole('listitem', {name: /Rescheduled/})).toHaveTextContent(
      /You picked a new time/,
    );
  });

  it("shows both the reason and the note of the service team's cancellation", async () => {
    const request = await renderRequest({cancelReason: 'Road closed'});

    await seedStatusEvent({requestId: request.id, status: 'cancelled', note: 'Please rebook.'});

    expect(await screen.findByRole('listitem', {name: /^Cancelled/})).toHaveTextContent(
      /The service team cancelled this visit.*Reason: Road closed.*Please rebook/,
    );
  });

  it('asks for a connection when it was never cached', async () => {
    const user = await createTestUser();
    const {reference} = await seedRequest({userId: user.id, status: 'cancelled'});
    await renderApp(user, {name: 'Requests'});
    await pressTab('History');
    await screen.findByText(reference);
    await disconnectNetwork();

    await pressButton(reference);

    expect(
      await screen.findByText('Connect to the internet to see the timeline.'),
    ).toBeOnTheScreen();
  });
});

describe('slot', () => {
  const slotStart = Date.parse('2099-01-13T10:00-06:00');

  it('shows the date', async () => {
    await renderRequest({slotStart});

    expect(screen.getByText('Tue, 13 January')).toBeOnTheScreen();
  });

  it("labels the time with the provider's time zone on a device in another", async () => {
    await renderRequest({slotStart});

    expect(await screen.findByText('10:00 AM – 12:00 PM CST')).toBeOnTheScreen();
  });

  describe("on a device in the provider's time zone", () => {
    let offsetSpy;

    beforeEach(() => {
      offsetSpy = jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(360);
    });

    afterEach(() => offsetSpy.mockRestore());

    it('shows the time without a label', async () => {
      await renderRequest({slotStart});

      expect(await screen.findByText('10:00 AM – 12:00 PM')).toBeOnTheScreen();
    });
  });
});

describe('content', () => {
  it('shows the description, address and phone', async () => {
    await renderRequest({description: 'Low flow since Monday.'});

    expect(screen.getByText('Low flow since Monday.')).toBeOnTheScreen();
    expect(screen.getByText('18 Lakeview Road')).toBeOnTheScreen();
    expect(screen.getByText('Springfield 62704 · +12175550142')).toBeOnTheScreen();
  });

  it("prefers the asset's current nickname to the request's copy", async () => {
    await renderRequest({assetNickname: 'Old RO'});

    expect(await screen.findByText('Kitchen RO')).toBeOnTheScreen();
  });

  it('hides the booking confirmation when the status changes', async () => {
    const {reference} = await renderRequest({}, {isJustBooked: true});
    await screen.findByText('Booking sent');

    await confirmRequest(adminFirestore, {reference});

    await screen.findByText('Your visit is confirmed');
    expect(screen.queryByText('Booking sent')).not.toBeOnTheScreen();
  });

  it("shows Not found for another user's request", async () => {
    const otherRequest = await seedRequest({userId: generateDocumentId()});

    await renderApp(await createTestUser(), {
      name: 'RequestDetail',
      params: {requestId: otherRequest.id},
    });

    expect(await screen.findByText('Not found')).toBeOnTheScreen();
  });
});

describe('bills', () => {
  it('says that the bill of a completed request is not issued yet', async () => {
    await renderRequest({status: 'completed'});

    expect(await screen.findByText('Bill not issued yet')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'View bill'})).not.toBeOnTheScreen();
  });

  async function renderWithUnpaidAndVoidBills() {
    const {id: requestId, userId} = await renderRequest({status: 'completed'});
    await seedBill({userId, requestId, issuedAt: Date.now() - DAY_MS});
    await seedBill({userId, requestId, status: 'void', serviceCharge: 20});
    await screen.findByText('Bill for $79.20');
  }

  it('lists every bill, void ones included', async () => {
    await renderWithUnpaidAndVoidBills();

    expect(screen.getByRole('button', {name: 'Bill for $68.20'})).toHaveTextContent(/Unpaid/);
    expect(screen.getByRole('button', {name: 'Bill for $79.20'})).toHaveTextContent(/Void/);
  });

  it('opens the unpaid bill, not a newer void one, on View bill', async () => {
    await renderWithUnpaidAndVoidBills();

    await pressButton('View bill');

    await screen.findByText('RO membrane');
    expect(screen.getByText('Unpaid')).toBeOnTheScreen();
  });
});

describe('actions', () => {
  it('disables Reschedule and Cancel offline, with the reason', async () => {
    await renderRequest();

    await disconnectNetwork();

    await screen.findByText('Connect to the internet to reschedule or cancel.');
    expect(screen.getByRole('button', {name: 'Reschedule'})).toBeDisabled();
    expect(screen.getByRole('button', {name: 'Cancel request'})).toBeDisabled();
  });

  it('shares the visit as a calendar file', async () => {
    const request = await renderRequest();

    await pressButton('Add to calendar');

    expect(await waitForSharedFile()).toMatchObject({
      mimeType: 'text/calendar',
      content: expect.stringContaining(`UID:${request.id}@permea`),
    });
  });

  it('offers to call the provider when the slot has passed with no visit', async () => {
    jest.mocked(Linking.openURL).mockResolvedValueOnce(undefined);
    await renderRequest({slotStart: Date.now() - DAY_MS});

    await pressButton('Call +1 217 555 0100');

    expect(Linking.openURL).toHaveBeenCalledWith('tel:+12175550100');
  });

  it('disables Book again while the asset has an open request', async () => {
    const {userId, assetId} = await renderRequest({status: 'cancelled'});

    await seedRequest({userId, assetId});

    await screen.findByText('This asset already has an open request');
    expect(screen.getByRole('button', {name: 'Book again'})).toBeDisabled();
  });

  it('hides Book again when the asset is deleted', async () => {
    const {assetId} = await renderRequest({status: 'cancelled'});

    await adminFirestore.doc(`assets/${assetId}`).delete();

    await screen.findByText('Deleted');
    expect(screen.queryByRole('button', {name: 'Book again'})).not.toBeOnTheScreen();
  });
});
