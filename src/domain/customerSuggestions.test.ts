import {buildDraft, buildFieldSettings} from '../../test/logging/draftBuilders';
import {buildTransaction} from '../../test/support/builders';
import {
  applyCustomer,
  buildCustomerQuery,
  type CustomerQuery,
  selectCustomers,
} from './customerSuggestions';

describe('buildCustomerQuery', () => {
  it('normalizes a typed phone number', () => {
    const draft = buildDraft({fieldTexts: {SENDER: '+63 917'}});

    expect(buildCustomerQuery(draft, 'SENDER', buildFieldSettings())).toEqual({
      property: 'phoneNumber',
      term: '0917',
      numberField: 'SENDER',
    });
  });

  it('folds the case of a typed name', () => {
    const draft = buildDraft({fieldTexts: {CUSTOMER_NAME: ' PEÑA '}});

    const query = buildCustomerQuery(
      draft,
      'CUSTOMER_NAME',
      buildFieldSettings(),
    );

    expect(query).toMatchObject({property: 'name', term: 'peña'});
  });

  it.each([
    ['CASH_IN', [], 'RECIPIENT'],
    ['CASH_OUT', [], 'SENDER'],
    ['CASH_IN', ['RECIPIENT'], 'SENDER'],
    ['CASH_OUT', ['SENDER'], 'RECIPIENT'],
  ] as const)(
    'pairs the name of a %s with hidden fields %j with %s',
    (txType, hiddenFields, expected) => {
      const {numberField} = buildCustomerQuery(
        buildDraft({txType}),
        'CUSTOMER_NAME',
        buildFieldSettings({hiddenFields}),
      );

      expect(numberField).toBe(expected);
    },
  );
});

describe('selectCustomers', () => {
  const query: CustomerQuery = {
    property: 'phoneNumber',
    term: '',
    numberField: 'RECIPIENT',
  };

  it('lists a phone number once, with its most recent name', () => {
    const rows = [null, 'Ana Cruz', 'Ana'].map(customerName =>
      buildTransaction({recipientNo: '09171234567', customerName}),
    );

    expect(selectCustomers(rows, query)).toEqual([
      {name: 'Ana Cruz', phoneNumber: '09171234567'},
    ]);
  });

  it('lists a name without a number once, ignoring case', () => {
    const rows = ['Peña', 'PEÑA'].map(customerName =>
      buildTransaction({customerName}),
    );

    expect(selectCustomers(rows, {...query, property: 'name'})).toEqual([
      {name: 'Peña', phoneNumber: null},
    ]);
  });

  it.each([
    ['SENDER', '09171234567'],
    ['RECIPIENT', '09181112222'],
  ] as const)('prefers the stored %s number', (numberField, phoneNumber) => {
    const rows = [
      buildTransaction({senderNo: '09171234567', recipientNo: '09181112222'}),
    ];

    expect(selectCustomers(rows, {...query, numberField})).toEqual([
      {name: null, phoneNumber},
    ]);
  });

  it('suggests a past sender as a recipient', () => {
    const rows = [buildTransaction({senderNo: '09171234567'})];

    expect(selectCustomers(rows, query)).toEqual([
      {name: null, phoneNumber: '09171234567'},
    ]);
  });

  it('returns the five most recent customers', () => {
    const rows = ['A', 'B', 'C', 'D', 'E', 'F'].map(customerName =>
      buildTransaction({customerName}),
    );

    const customers = selectCustomers(rows, {...query, property: 'name'});

    expect(customers.map(({name}) => name)).toEqual(['A', 'B', 'C', 'D', 'E']);
  });
});

describe('applyCustomer', () => {
  const draft = buildDraft({fieldTexts: {CUSTOMER_NAME: 'An', SENDER: '09'}});

  it.each([
    ['fills both fields', 'Ana', '09171234567', 'Ana', '0917 123 4567'],
    ['keeps the typed name', null, '09171234567', 'An', '0917 123 4567'],
    ['keeps the typed number', 'Ana', null, 'Ana', '09'],
  ])(
    '%s for name %j and number %j',
    (_title, name, phoneNumber, CUSTOMER_NAME, SENDER) => {
      const {fieldTexts} = applyCustomer(draft, {name, phoneNumber}, 'SENDER');

      expect(fieldTexts).toMatchObject({CUSTOMER_NAME, SENDER, RECIPIENT: ''});
    },
  );
});
