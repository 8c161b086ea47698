import {
  addToCalendarDate,
  type RequestStatus,
  type ServiceRequest,
  type Slot,
} from '@permea/domain';
import type {AssetId} from './assets';
import {getProviderDate} from './provider';
import {createSlot, getLastStartedSlot, getWorkingDate} from './slots';

export type RequestInput = Pick<
  ServiceRequest,
  'reference' | 'serviceType' | 'status' | 'description' | 'technicianName' | 'cancelReason'
> & {
  assetId: AssetId;
  slot: Slot;
  /** The note of the timeline event with each status. */
  notes?: Partial<Record<RequestStatus, string>>;
};

function createOpenRequestInputs(nowMs: number): RequestInput[] {
  const today = getProviderDate(nowMs);
  return [
    {
      reference: 'SR-58302',
      assetId: 'plant-skid',
      serviceType: 'inspection',
      status: 'requested',
      slot: createSlot(getWorkingDate(today, 6), '13:00'),
      description: 'Feed pressure has been creeping up for two weeks.',
    },
    {
      reference: 'SR-67240',
      assetId: 'workshop-ro',
      serviceType: 'consumable_change',
      status: 'confirmed',
      slot: createSlot(getWorkingDate(today, 9), '08:00'),
      notes: {confirmed: 'Please leave the side gate unlocked.'},
    },
    {
      reference: 'SR-24117',
      assetId: 'kitchen-ro',
      serviceType: 'maintenance',
      status: 'assigned',
      slot: createSlot(getWorkingDate(today, 3), '10:00'),
      technicianName: 'Daniel Okafor',
      notes: {
        confirmed: 'Your slot is confirmed.',
        assigned: 'Daniel will bring a sediment filter.',
      },
    },
    {
      reference: 'SR-90455',
      assetId: 'roof-tank',
      serviceType: 'repair',
      status: 'in_progress',
      slot: getLastStartedSlot(nowMs),
      description: 'The pump keeps running after the tank is full.',
      technicianName: 'Mei Tan',
      notes: {
        assigned: 'Mei will need the key to the roof.',
        in_progress: 'The upper level sensor is corroded and is being replaced.',
      },
    },
  ];
}

function createClosedRequestInputs(today: string): RequestInput[] {
  // With its 12-month interval, the softener vessel is overdue by 12 days.
  const softenerDueDate = addToCalendarDate(today, -12, 'days');
  const softenerServiceDate = addToCalendarDate(softenerDueDate, -12, 'months');
  return [
    {
      reference: 'SR-19846',
      assetId: 'office-dispenser',
      serviceType: 'consumable_change',
      status: 'completed',
      slot: createSlot(getWorkingDate(today, -5), '13:00'),
      description: 'The water tastes flat, and the cold tap drips.',
      technicianName: 'Mei Tan',
      notes: {completed: 'Replaced both carbon filters and the cold tap.'},
    },
    {
      reference: 'SR-35728',
      assetId: 'plant-skid',
      serviceType: 'maintenance',
      status: 'completed',
      slot: createSlot(getWorkingDate(today, -81), '08:00'),
      technicianName: 'Luis Ortega',
      notes: {completed: 'Changed the cartridges and topped up the antiscalant.'},
    },
    {
      reference: 'SR-82093',
      assetId: 'workshop-ro',
      serviceType: 'installation',
      status: 'completed',
      slot: createSlot(getWorkingDate(today, -112), '10:00'),
      technicianName: 'Daniel Okafor',
      notes: {completed: 'Installed, flushed and checked for leaks.'},
    },
    {
      reference: 'SR-46581',
      assetId: 'kitchen-ro',
      serviceType: 'maintenance',
      status: 'completed',
      slot: createSlot(getWorkingDate(today, -179), '15:00'),
      technicianName: 'Daniel Okafor',
      notes: {completed: 'Sanitised the tank. TDS is 24 ppm, so no parts were needed.'},
    },
    {
      reference: 'SR-11204',
      assetId: 'softener-vessel',
      serviceType: 'maintenance',
      status: 'completed',
      slot: createSlot(softenerServiceDate, '10:00'),
      technicianName: 'Luis Ortega',
      notes: {completed: 'Cleaned the brine tank and refilled the salt.'},
    },
    {
      reference: 'SR-73915',
      assetId: 'softener-vessel',
      serviceType: 'inspection',
      status: 'cancelled',
      slot: createSlot(getWorkingDate(today, -525), '13:00'),
      cancelReason: 'I will not be there',
      notes: {cancelled: 'I will not be there'},
    },
    {
      reference: 'SR-40671',
      assetId: 'softener-vessel',
      serviceType: 'installation',
      status: 'completed',
      slot: createSlot(getWorkingDate(today, -937), '08:00'),
      technicianName: 'Luis Ortega',
      notes: {completed: 'Installed, and set to regenerate at 2:00 AM.'},
    },
  ];
}

export function createRequestInputs(nowMs: number): RequestInput[] {
  return [...createOpenRequestInputs(nowMs), ...createClosedRequestInputs(getProviderDate(nowMs))];
}
