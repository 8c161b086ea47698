import {getExportYears} from '../../../src/screens/billing/exportYears';

const history = {
  issueTimes: [Date.parse('2027-06-01'), Date.parse('2027-03-01'), Date.parse('2025-06-01')],
  isComplete: true,
  accountCreatedAt: Date.parse('2023-06-01'),
};

it('returns only the years that have bills when every bill is loaded', () => {
  expect(getExportYears(history, 'UTC')).toEqual([2027, 2025]);
});

it("adds each earlier year of the account's lifetime when more bills may exist", () => {
  expect(getExportYears({...history, isComplete: false}, 'UTC')).toEqual([2027, 2025, 2024, 2023]);
});

it('includes the year of a loaded bill that predates the account', () => {
  const accountCreatedAt = Date.parse('2027-02-01');

  expect(getExportYears({...history, isComplete: false, accountCreatedAt}, 'UTC')).toEqual([
    2027, 2025,
  ]);
});

it("uses the provider's time zone at the turn of the year", () => {
  const issueTimes = [Date.parse('2027-01-01T03:00Z')];

  expect(getExportYears({...history, issueTimes}, 'America/Chicago')).toEqual([2026]);
});
