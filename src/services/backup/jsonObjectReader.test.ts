import fc from 'fast-check';
import {Buffer, isUtf8} from 'node:buffer';

import {InvalidBackupError} from '../../domain/backupErrors';
import {openJsonObject} from './jsonObjectReader';

const REJECTED = 'rejected';

const SAMPLE_BYTES = Buffer.from(
  String.raw`{"format":"ledger-backup","schemaVersion":1, "extra":{"a":[null]},
"wallets":[{"id":"w","name":"Peña ₱😀"} , {"active":true}],"feeRules":[ ],
"transactions":[{"notes":"a\"],{\\","tiers":[[1.5e3],{}]},-7,"\u00f1"]}`,
);

async function parseInChunks(bytes: Buffer, chunkByteCount: number) {
  let byteOffset = 0;
  async function readChunk() {
    const chunk = bytes.toString(
      'latin1',
      byteOffset,
      byteOffset + chunkByteCount,
    );
    byteOffset += chunk.length;
    return chunk === '' ? null : chunk;
  }

  try {
    const reader = await openJsonObject(readChunk);
    const entries: [string, unknown][] = [];
    let key: string | null;
    while ((key = await reader.readKey()) !== null) {
      if (await reader.isArrayNext()) {
        const elements: unknown[] = [];
        await reader.readElements(element => {
          elements.push(element);
        });
        entries.push([key, elements]);
      } else {
        entries.push([key, await reader.readValue()]);
      }
    }
    return Object.fromEntries(entries);
  } catch (error) {
    if (error instanceof InvalidBackupError) {
      return REJECTED;
    }
    throw error;
  }
}

/** `JSON.parse`, restricted to UTF-8 text whose top-level value is an object. */
function parseWhole(bytes: Buffer) {
  const text = bytes.toString('utf8');
  try {
    return isUtf8(bytes) && text.trimStart().startsWith('{')
      ? JSON.parse(text)
      : REJECTED;
  } catch {
    return REJECTED;
  }
}

const mutationArbitrary = fc.record({
  index: fc.noBias(fc.nat(SAMPLE_BYTES.length)),
  deletedCount: fc.nat(3),
  insertedBytes: fc.array(
    fc.oneof(
      {arbitrary: fc.constantFrom(...Buffer.from('{}[]",:\\ \n1')), weight: 4},
      {arbitrary: fc.nat(255), weight: 1},
    ),
    {maxLength: 2},
  ),
});

it('agrees with JSON.parse on mutations of a small backup', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(mutationArbitrary, {minLength: 1, maxLength: 2}),
      fc.integer({min: 1, max: 64}),
      async (mutations, chunkByteCount) => {
        const byteValues = [...SAMPLE_BYTES];
        for (const {index, deletedCount, insertedBytes} of mutations) {
          byteValues.splice(index, deletedCount, ...insertedBytes);
        }
        const bytes = Buffer.from(byteValues);

        expect(await parseInChunks(bytes, chunkByteCount)).toEqual(
          parseWhole(bytes),
        );
      },
    ),
    {seed: 20_260_301, numRuns: 5_000},
  );
});

it.each([
  ['{}', {}],
  [' {"a" : [ ] }\r\n', {a: []}],
  ['\ufeff{"ñ":["₱😀"]}', {ñ: ['₱😀']}],
  ['{"a":["\\\\","\\""]}', {a: ['\\', '"']}],
])('reads %j one byte at a time', async (text, expectedValue) => {
  expect(await parseInChunks(Buffer.from(text), 1)).toEqual(expectedValue);
});

it.each([
  '{"a":[1,]}',
  '{"a":[,1]}',
  '{"a":[1 2]}',
  '{"a":[{}{}]}',
  '{"a":[1}}',
  '{"a":[]"b":[]}',
  '{"a":1,}',
  '{,"a":1}',
  '{1:2}',
  '{"a":1}{}',
])('rejects %s', async text => {
  expect(await parseInChunks(Buffer.from(text), 1)).toBe(REJECTED);
});

it.each([
  [65_536, true],
  [65_537, false],
])('an element of %i bytes is accepted: %s', async (byteCount, isAccepted) => {
  const bytes = Buffer.from(`{"a":["${'x'.repeat(byteCount - 2)}"]}`);

  const result = await parseInChunks(bytes, 10_000);

  expect(result !== REJECTED).toBe(isAccepted);
});
