import type {Asset, AssetType} from '../documents/asset';
import type {ServiceType} from '../documents/request';
import {addToCalendarDate, countDaysBetween, getCalendarDate} from './calendarDates';

export const DEFAULT_SERVICE_INTERVAL_MONTHS: Record<AssetType, number> = {
  ro_system: 6,
  water_dispenser: 6,
  level_controller: 6,
  vessel: 12,
  skid: 3,
};

const DUE_SOON_DAYS = 14;

const MAINTENANCE_SERVICE_TYPES: readonly ServiceType[] = [
  'installation',
  'maintenance',
  'consumable_change',
];

export type ServiceSchedule = {
  intervalMonths: number;
  /** The date of the last maintenance, else the install date. */
  startDate: string;
  dueDate: string;
  /** Negative when overdue. */
  daysUntilDue: number;
  status: 'not_due' | 'due_soon' | 'overdue';
};

/** Whether completing `serviceType` sets `Asset.lastMaintenanceAt`. */
export function isMaintenanceService(serviceType: ServiceType): boolean {
  return MAINTENANCE_SERVICE_TYPES.includes(serviceType);
}

export function getServiceIntervalMonths(
  asset: Pick<Asset, 'type' | 'serviceIntervalMonths'>,
): number {
  return asset.serviceIntervalMonths ?? DEFAULT_SERVICE_INTERVAL_MONTHS[asset.type];
}

function getDueStatus(daysUntilDue: number): ServiceSchedule['status'] {
  if (daysUntilDue < 0) {
    return 'overdue';
  }
  return daysUntilDue <= DUE_SOON_DAYS ? 'due_soon' : 'not_due';
}

/** Returns `undefined` for an asset with neither `lastMaintenanceAt` nor `installDate`. */
export function getServiceSchedule(
  asset: Pick<Asset, 'type' | 'serviceIntervalMonths' | 'installDate' | 'lastMaintenanceAt'>,
  today: string,
  timeZone: string,
): ServiceSchedule | undefined {
  const startDate =
    asset.lastMaintenanceAt === undefined
      ? asset.installDate
      : getCalendarDate(asset.lastMaintenanceAt, timeZone);
  if (startDate === undefined) {
    return undefined;
  }
  const intervalMonths = getServiceIntervalMonths(asset);
  const dueDate = addToCalendarDate(startDate, intervalMonths, 'months');
  const daysUntilDue = countDaysBetween(today, dueDate);
  return {intervalMonths, startDate, dueDate, daysUntilDue, status: getDueStatus(daysUntilDue)};
}
