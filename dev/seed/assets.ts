import {
  isMaintenanceService,
  type Asset,
  type AssetInput,
  type ServiceRequest,
} from '@permea/domain';
import {getProviderDate} from './provider';
import {TEST_ACCOUNTS} from './testAccounts';

export const ASSET_INPUTS = {
  'kitchen-ro': {
    type: 'ro_system',
    nickname: 'Kitchen RO',
    brand: 'Clearbrook',
    model: 'PureFlow 700',
    serialNumber: 'CB-700-41926',
    locationNote: 'On the wall beside the sink',
  },
  'office-dispenser': {
    type: 'water_dispenser',
    nickname: 'Office dispenser',
    brand: 'Clearbrook',
    model: 'HC-20',
    serialNumber: 'CB-HC20-08315',
    locationNote: 'First floor, by the stairs',
  },
  'plant-skid': {
    type: 'skid',
    nickname: 'Plant skid',
    brand: 'Northfield',
    model: '1000 LPH',
    serialNumber: 'NF-1000-00419',
    locationNote: 'Basement plant room',
  },
  'roof-tank': {
    type: 'level_controller',
    nickname: 'Roof tank',
    model: 'LC-2',
    locationNote: 'Roof, up the service ladder',
  },
  'softener-vessel': {
    type: 'vessel',
    nickname: 'Softener vessel',
    brand: 'Northfield',
    model: 'FRP 1354',
    serialNumber: 'NF-1354-00872',
    locationNote: 'Basement plant room',
  },
  'workshop-ro': {
    type: 'ro_system',
    nickname: 'Workshop RO',
    brand: 'Clearbrook',
    model: 'PureFlow 400',
    locationNote: 'Break room',
    address: {line: '240 Mill Street', city: 'Chatham', postcode: '62629'},
    serviceIntervalMonths: 4,
  },
} satisfies Record<string, AssetInput>;
export type AssetId = keyof typeof ASSET_INPUTS;

/** Derives each asset's dates and server-only fields from `requests`. */
export function createAssets(requests: ServiceRequest[], nowMs: number): Asset[] {
  return Object.entries(ASSET_INPUTS).map(([id, input]) => {
    const assetRequests = requests
      .filter(request => request.assetId === id)
      .sort((first, second) => first.createdAt - second.createdAt);
    const completedRequests = assetRequests.filter(request => request.status === 'completed');
    const installation = completedRequests.find(request => request.serviceType === 'installation');
    const lastMaintenance = completedRequests.findLast(request =>
      isMaintenanceService(request.serviceType),
    );
    const createdAt = assetRequests[0]?.createdAt ?? nowMs;
    return {
      ...input,
      id,
      userId: TEST_ACCOUNTS.populated.userId,
      installDate: installation && getProviderDate(installation.slotStart),
      lastServiceAt: completedRequests.at(-1)?.updatedAt,
      lastMaintenanceAt: lastMaintenance?.updatedAt,
      latestRequestId: assetRequests.at(-1)?.id,
      createdAt,
      updatedAt: createdAt,
    };
  });
}
