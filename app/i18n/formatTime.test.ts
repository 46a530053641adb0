import { formatRelativeTime } from './formatTime';

test.each([
  ['2027-01-08T12:30', 'Just now'],
  ['2027-01-08T11:58', '2 min ago'],
  ['2027-01-08T10:30', '1 h ago'],
  ['2027-01-07T23:00', 'Yesterday'],
  ['2027-01-04T09:00', 'Monday'],
  ['2026-12-28T09:00', '28 Dec'],
  ['2026-01-10T09:00', '10 Jan 2026'],
])('%s reads "%s" at noon on 8 January 2027', (time, expected) => {
  expect(formatRelativeTime(Date.parse(time), Date.parse('2027-01-08T12:00'))).toBe(expected);
});
