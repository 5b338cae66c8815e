import {screen} from '@testing-library/react-native';

import {setClock} from '../environment/clock';
import type {TestLedger} from '../support/testLedger';
import {enterText, pressButtons, pressKeys} from '../support/userActions';
import {
  createLedgerWithFeeRule,
  renderAddForm,
  renderEditForm,
  submitForm,
} from './loggingActions';

const DATE_BUTTON_NAME = /^Date and time, /;

let ledger: TestLedger;

beforeEach(async () => {
  ledger = await createLedgerWithFeeRule();
});

/** `dayName` is the label of a calendar day, and `time` is "HH:mm". */
async function pickDateAndTime(dayName: string, time: string) {
  await pressButtons(DATE_BUTTON_NAME, dayName, /^\d+:\d\d [AP]M$/);
  await enterText('Time picker', time);
  await pressButtons('Confirm time', 'Done');
}

async function readOccurredAt() {
  const [{occurredAt}] = await ledger.listTransactions();
  return occurredAt;
}

describe('a new transaction', () => {
  beforeEach(async () => {
    setClock('2026-03-10T23:50:00+08:00');
    await renderAddForm(ledger);
    await pressKeys('5');
  });

  it('takes the time of Save, not of opening the form', async () => {
    setClock('2026-03-11T00:10:00+08:00');

    await submitForm();

    expect(await readOccurredAt()).toBeGreaterThanOrEqual(
      Date.parse('2026-03-11T00:10:00+08:00'),
    );
  });

  it('stores a picked date and time', async () => {
    await pickDateAndTime('March 1, 2026', '07:30');

    await submitForm();

    expect(await readOccurredAt()).toBe(
      Date.parse('2026-03-01T07:30:00+08:00'),
    );
  });

  it('keeps today if the user picked it and saves after midnight', async () => {
    await pressButtons(DATE_BUTTON_NAME, 'March 10, 2026', 'Done');
    setClock('2026-03-11T00:10:00+08:00');

    await submitForm();

    expect(await readOccurredAt()).toBeLessThan(
      Date.parse('2026-03-11T00:00:00+08:00'),
    );
  });

  it('stays on "Now" if the user picks nothing in the sheet', async () => {
    await pressButtons(DATE_BUTTON_NAME);
    await screen.findByLabelText('March 1, 2026');

    await pressButtons('Done');

    expect(screen.getByLabelText('Date and time, Now')).toBeVisible();
  });

  it('stays on "Now" if the time dialog is cancelled', async () => {
    await pressButtons(DATE_BUTTON_NAME, /^11:5\d PM$/);
    await enterText('Time picker', '07:30');

    await pressButtons('Cancel time', 'Done');

    expect(screen.getByLabelText('Date and time, Now')).toBeVisible();
  });

  it('rejects a future time in the sheet', async () => {
    setClock('2026-03-10T16:00:00+08:00');

    await pickDateAndTime('March 10, 2026', '16:30');

    expect(
      screen.getByText('The date and time cannot be in the future'),
    ).toBeVisible();
  });

  it('returns to "Now" with "Use current time"', async () => {
    await pickDateAndTime('March 1, 2026', '07:30');

    await pressButtons(DATE_BUTTON_NAME, 'Use current time');

    expect(screen.getByLabelText('Date and time, Now')).toBeVisible();
  });

  describe('after a backdated Save & new', () => {
    beforeEach(async () => {
      await pickDateAndTime('March 1, 2026', '07:30');
      await submitForm('Save & new');
    });

    it('is dated "Now"', () => {
      expect(screen.getByLabelText('Date and time, Now')).toBeVisible();
    });

    it('offers the previous date in one tap', async () => {
      await pressButtons(DATE_BUTTON_NAME, 'Mar 1, 7:30 AM');

      expect(
        screen.getByLabelText('Date and time, Mar 1, 7:30 AM'),
      ).toBeVisible();
    });
  });
});

describe('an edit', () => {
  it.each([
    ['past', '07:30'],
    ['future', '22:30'],
  ])(
    'keeps a %s occurredAt when the same minute is picked',
    async (_tense, time) => {
      const occurredAt = Date.parse(`2026-03-10T${time}:45.678+08:00`);
      await ledger.addTransactions({occurredAt});
      await renderEditForm(ledger);
      await pickDateAndTime('March 10, 2026', time);

      await submitForm();

      expect(await readOccurredAt()).toBe(occurredAt);
    },
  );

  it('moves the fee to the picked day', async () => {
    await ledger.addTransactions({feeCentavos: 1_500});
    await renderEditForm(ledger);
    await pickDateAndTime('March 9, 2026', '21:05');

    await submitForm();
    await pressButtons('Back');

    expect(
      await screen.findByRole('heading', {name: /^Yesterday/}),
    ).toHaveTextContent(/₱15.00$/);
    expect(await screen.findByLabelText(/^Fees today, ₱0.00/)).toBeVisible();
  });
});
