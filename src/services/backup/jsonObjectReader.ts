import {InvalidBackupError} from '../../domain/backupErrors';
import type {ChunkReader} from '../fileChunks';
import {createJsonScanner} from './jsonScanner';

type ElementListener = (
  element: unknown,
  index: number,
) => void | Promise<void>;

/**
 * Reads the members of a top-level JSON object in file order. After `readKey`,
 * call one of `readValue`, `readElements` and `skipValue`. Malformed JSON
 * throws an `InvalidBackupError`.
 */
export interface JsonObjectReader {
  /** Returns null after the last member, if only whitespace follows. */
  readKey(): Promise<string | null>;
  isArrayNext(): Promise<boolean>;
  readValue(): Promise<unknown>;
  /** Reads an array of any length, with one element in memory at a time. */
  readElements(onElement: ElementListener): Promise<void>;
  /** Parses a value and discards it. */
  skipValue(): Promise<void>;
}

export async function openJsonObject(
  readChunk: ChunkReader,
): Promise<JsonObjectReader> {
  const scanner = createJsonScanner(readChunk);
  await scanner.skipByteOrderMark();
  if (!(await scanner.acceptToken('{'))) {
    throw new InvalidBackupError({kind: 'wrongFormat'});
  }
  let isFirstMember = true;

  async function readKey(): Promise<string | null> {
    if (await scanner.acceptToken('}')) {
      if ((await scanner.peekToken()) !== null) {
        throw scanner.createSyntaxError();
      }
      return null;
    }
    if (!isFirstMember) {
      await scanner.expectToken(',');
    }
    isFirstMember = false;
    const key = await scanner.readValue();
    if (typeof key !== 'string') {
      throw scanner.createSyntaxError();
    }
    await scanner.expectToken(':');
    return key;
  }

  async function isArrayNext(): Promise<boolean> {
    return (await scanner.peekToken()) === '[';
  }

  async function readElements(onElement: ElementListener): Promise<void> {
    await scanner.expectToken('[');
    if (await scanner.acceptToken(']')) {
      return;
    }
    let index = 0;
    do {
      await onElement(await scanner.readValue(), index);
      index++;
    } while (await scanner.acceptToken(','));
    await scanner.expectToken(']');
  }

  async function skipValue(): Promise<void> {
    if (await isArrayNext()) {
      await readElements(() => undefined);
    } else {
      await scanner.readValue();
    }
  }

  return {
    readKey,
    isArrayNext,
    readValue: scanner.readValue,
    readElements,
    skipValue,
  };
}
