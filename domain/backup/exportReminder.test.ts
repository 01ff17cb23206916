import { isExportReminderDue } from './exportReminder';

const NOW = new Date('2027-01-20T12:00:00Z');

test.each([
  ['14 days after the first card', null, '2027-01-06T12:00:00Z', true, true],
  ['13 days after the first card', null, '2027-01-07T12:00:00Z', true, false],
  [
    '14 days after an export, with changes',
    '2027-01-06T12:00:00Z',
    '2026-09-01T12:00:00Z',
    true,
    true,
  ],
  [
    '14 days after an export, without changes',
    '2027-01-06T12:00:00Z',
    '2026-09-01T12:00:00Z',
    false,
    false,
  ],
  [
    '13 days after an export, with changes',
    '2027-01-07T12:00:00Z',
    '2026-09-01T12:00:00Z',
    true,
    false,
  ],
])(
  'decides the reminder %s',
  (_, lastExportedAt, firstCardCreatedAt, hasUnexportedChange, expected) => {
    expect(
      isExportReminderDue({ lastExportedAt, firstCardCreatedAt, hasUnexportedChange }, NOW),
    ).toBe(expected);
  },
);
