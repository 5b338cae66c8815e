import {createTestLedger} from '../../test/support/testLedger';
import {listFieldSettings, saveFieldSettings} from './fieldSettingRepository';

it('lists the defaults in the order of the form', async () => {
  const {database} = await createTestLedger();

  expect(await database.runRead(listFieldSettings)).toMatchObject([
    {field: 'REFERENCE', visible: true, required: false},
    {field: 'SENDER', visible: true, required: false},
    {field: 'RECIPIENT', visible: true, required: false},
    {field: 'CUSTOMER_NAME', visible: true, required: false},
    {field: 'PROVIDER_CHARGE', visible: false, required: false},
    {field: 'NOTES', visible: true, required: false},
  ]);
});

it.each([
  ['keeps a visible field required', true, true],
  ['stores a hidden field as not required', false, false],
])('%s', async (_title, visible, expectedRequired) => {
  const {database} = await createTestLedger();
  const setting = {
    field: 'NOTES' as const,
    visible,
    required: true,
    updatedAt: 5_000,
  };

  await database.runWrite(session => saveFieldSettings(session, [setting]));

  expect(await database.runRead(listFieldSettings)).toContainEqual({
    ...setting,
    required: expectedRequired,
  });
});
