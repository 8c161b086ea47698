import {handleStatusEvent} from '../../../functions/src/booking/handleStatusEvent';
import {getAsset, seedAsset, seedProvider, seedRequest, seedStatusEvent} from '../../helpers/seed';
import {createTestContext} from '../support/context';

const EARLIER_MS = Date.parse('2026-09-01T15:00Z');
const LATER_MS = Date.parse('2027-03-01T15:00Z');

const context = createTestContext();
const {userId} = context;

beforeAll(() => seedProvider());

async function emitStatusEvent({status = 'completed', at = LATER_MS, ...requestFields}) {
  const {id: requestId} = await seedRequest({userId, ...requestFields});
  const event = await seedStatusEvent({requestId, status, at});
  await handleStatusEvent(context, {requestId, eventId: event.id});
}

it.each([
  ['installation', LATER_MS],
  ['maintenance', LATER_MS],
  ['consumable_change', LATER_MS],
  ['repair', EARLIER_MS],
  ['inspection', EARLIER_MS],
])('records a completed %s on the asset', async (serviceType, lastMaintenanceAt) => {
  const asset = await seedAsset({userId, lastMaintenanceAt: EARLIER_MS});

  await emitStatusEvent({assetId: asset.id, serviceType});

  expect(await getAsset(asset.id)).toMatchObject({lastServiceAt: LATER_MS, lastMaintenanceAt});
});

it('never moves a date backwards', async () => {
  const asset = await seedAsset({userId, lastServiceAt: LATER_MS, lastMaintenanceAt: LATER_MS});

  await emitStatusEvent({assetId: asset.id, at: EARLIER_MS});

  expect(await getAsset(asset.id)).toMatchObject(asset);
});

it('ignores an event other than completed', async () => {
  const asset = await seedAsset({userId});

  await emitStatusEvent({assetId: asset.id, status: 'in_progress'});

  expect(await getAsset(asset.id)).not.toHaveProperty('lastServiceAt');
});

it('does not recreate a deleted asset', async () => {
  await emitStatusEvent({assetId: 'deleted-asset'});

  expect(await getAsset('deleted-asset')).toBeUndefined();
});
