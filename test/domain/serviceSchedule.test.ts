import {
  getServiceIntervalMonths,
  getServiceSchedule,
  isMaintenanceService,
  SERVICE_TYPES,
} from '@permea/domain';
import {ASSET} from './fixtures';

function getSchedule(overrides, today = '2027-01-09') {
  return getServiceSchedule({...ASSET, ...overrides}, today, 'America/Chicago');
}

describe('isMaintenanceService', () => {
  it('excludes repair and inspection', () => {
    expect(SERVICE_TYPES.filter(isMaintenanceService)).toEqual([
      'installation',
      'maintenance',
      'consumable_change',
    ]);
  });
});

describe('getServiceIntervalMonths', () => {
  it.each([
    ['ro_system', 6],
    ['water_dispenser', 6],
    ['level_controller', 6],
    ['vessel', 12],
    ['skid', 3],
  ])('defaults a %s to %d', (type, expectedMonths) => {
    expect(getServiceIntervalMonths({type})).toBe(expectedMonths);
  });

  it('prefers serviceIntervalMonths to the default', () => {
    expect(getServiceIntervalMonths({type: 'skid', serviceIntervalMonths: 9})).toBe(9);
  });
});

describe('getServiceSchedule', () => {
  it('returns undefined without lastMaintenanceAt and installDate', () => {
    expect(getSchedule({lastServiceAt: Date.parse('2026-10-01T15:00:00Z')})).toBeUndefined();
  });

  it('counts from installDate before the first maintenance', () => {
    expect(getSchedule({installDate: '2026-08-09'})).toEqual({
      intervalMonths: 6,
      startDate: '2026-08-09',
      dueDate: '2027-02-09',
      daysUntilDue: 31,
      status: 'not_due',
    });
  });

  it('prefers lastMaintenanceAt to installDate', () => {
    const lastMaintenanceAt = Date.parse('2026-10-01T15:00:00Z');

    expect(getSchedule({installDate: '2024-06-16', lastMaintenanceAt})).toMatchObject({
      dueDate: '2027-04-01',
    });
  });

  it("converts lastMaintenanceAt to a date in the provider's time zone", () => {
    const lastMaintenanceAt = Date.parse('2026-10-02T01:00:00Z');

    expect(getSchedule({lastMaintenanceAt})).toMatchObject({startDate: '2026-10-01'});
  });

  it.each([
    ['2027-01-25', 'not_due', 15],
    ['2027-01-26', 'due_soon', 14],
    ['2027-02-09', 'due_soon', 0],
    ['2027-02-10', 'overdue', -1],
  ])('on %s reports %s with daysUntilDue %d', (today, status, daysUntilDue) => {
    expect(getSchedule({installDate: '2026-08-09'}, today)).toMatchObject({status, daysUntilDue});
  });
});
