import {isBackupReminderDue} from './backupReminder';

const NOW_MS = Date.parse('2027-01-09T16:00:00+08:00');
const TODAY = {
  startMs: Date.parse('2027-01-09T00:00:00+08:00'),
  endMs: Date.parse('2027-01-10T00:00:00+08:00'),
};

function parseLocalTime(text: string | null): number | null {
  return text === null ? null : Date.parse(`${text}+08:00`);
}

it.each([
  ['is due without any backup', null, null, true],
  ['is not due after exactly 7 days', '2027-01-02T16:00:00', null, false],
  ['is due after more than 7 days', '2027-01-02T15:59:59', null, true],
  ['is not due on the day of a dismissal', null, '2027-01-09T00:00:00', false],
  ['is due on the day after a dismissal', null, '2027-01-08T23:59:59', true],
])('the reminder %s', (_title, lastBackupTime, dismissalTime, expected) => {
  const appMeta = {
    lastBackupAt: parseLocalTime(lastBackupTime),
    backupReminderDismissedAt: parseLocalTime(dismissalTime),
  };

  expect(isBackupReminderDue(appMeta, TODAY, NOW_MS)).toBe(expected);
});
