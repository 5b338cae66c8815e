import {InvalidBackupError} from '../../domain/backupErrors';
import {type ChunkReader, decodeUtf8} from '../fileChunks';

const MAX_RECORD_BYTE_COUNT = 64 * 1024;

const UTF8_BYTE_ORDER_MARK = '\xef\xbb\xbf';
const WHITESPACE = ' \t\r\n';

const QUOTE = '"'.charCodeAt(0);
const BACKSLASH = '\\'.charCodeAt(0);
const COMMA = ','.charCodeAt(0);
const COLON = ':'.charCodeAt(0);
const OPEN_BRACE = '{'.charCodeAt(0);
const CLOSE_BRACE = '}'.charCodeAt(0);
const OPEN_BRACKET = '['.charCodeAt(0);
const CLOSE_BRACKET = ']'.charCodeAt(0);

/**
 * Reads JSON tokens and values from chunks, and buffers at most one chunk and
 * one value. A value is delimited before it is decoded. Every delimiter is
 * ASCII, so a UTF-8 sequence is never split.
 */
export interface JsonScanner {
  skipByteOrderMark(): Promise<void>;
  /** The next byte after whitespace, or null at the end of the file. */
  peekToken(): Promise<string | null>;
  /** Consumes `token` if it is next, and returns whether it was. */
  acceptToken(token: string): Promise<boolean>;
  /** Consumes `token`, and throws if it is not next. */
  expectToken(token: string): Promise<void>;
  /** Consumes one value, which must be followed by a delimiter. */
  readValue(): Promise<unknown>;
  /** The error for an unexpected byte, or the end of the file, at this offset. */
  createSyntaxError(): InvalidBackupError;
}

export function createJsonScanner(readChunk: ChunkReader): JsonScanner {
  let buffer = '';
  let index = 0;
  // The file offset of `buffer[0]`.
  let bufferOffset = 0;

  /** Drops the consumed bytes. Returns false at the end of the file. */
  async function loadChunk(): Promise<boolean> {
    const chunk = await readChunk();
    if (chunk === null) {
      return false;
    }
    buffer = buffer.slice(index) + chunk;
    bufferOffset += index;
    index = 0;
    return true;
  }

  async function skipByteOrderMark(): Promise<void> {
    let hasMoreBytes = true;
    while (hasMoreBytes && buffer.length < UTF8_BYTE_ORDER_MARK.length) {
      hasMoreBytes = await loadChunk();
    }
    if (buffer.startsWith(UTF8_BYTE_ORDER_MARK)) {
      index = UTF8_BYTE_ORDER_MARK.length;
    }
  }

  async function peekToken(): Promise<string | null> {
    while (index < buffer.length || (await loadChunk())) {
      const byte = buffer.charAt(index);
      if (!WHITESPACE.includes(byte)) {
        return byte;
      }
      index++;
    }
    return null;
  }

  async function acceptToken(token: string): Promise<boolean> {
    const isNext = (await peekToken()) === token;
    if (isNext) {
      index++;
    }
    return isNext;
  }

  async function expectToken(token: string): Promise<void> {
    if (!(await acceptToken(token))) {
      throw createSyntaxError();
    }
  }

  /** Loads chunks until `buffer` holds the next value, and returns its end. */
  async function bufferValue(): Promise<number> {
    do {
      const endIndex = findValueEnd(buffer, index);
      if ((endIndex ?? buffer.length) - index > MAX_RECORD_BYTE_COUNT) {
        throw new InvalidBackupError({
          kind: 'oversizedRecord',
          byteOffset: bufferOffset + index,
        });
      }
      if (endIndex !== null) {
        return endIndex;
      }
    } while (await loadChunk());
    throw new InvalidBackupError({kind: 'truncatedFile'});
  }

  async function readValue(): Promise<unknown> {
    const endIndex = await bufferValue();
    try {
      const value = JSON.parse(decodeUtf8(buffer.slice(index, endIndex)));
      index = endIndex;
      return value;
    } catch {
      throw createSyntaxError();
    }
  }

  function createSyntaxError(): InvalidBackupError {
    return new InvalidBackupError(
      index < buffer.length
        ? {kind: 'malformedJson', byteOffset: bufferOffset + index}
        : {kind: 'truncatedFile'},
    );
  }

  return {
    skipByteOrderMark,
    peekToken,
    acceptToken,
    expectToken,
    readValue,
    createSyntaxError,
  };
}

/**
 * The index of the first comma, colon or closing bracket that is outside every
 * string and bracket pair, or null if `bytes` ends first. It validates nothing:
 * `JSON.parse` does.
 */
function findValueEnd(bytes: string, startIndex: number): number | null {
  let depth = 0;
  let isInString = false;
  for (let index = startIndex; index < bytes.length; index++) {
    const byte = bytes.charCodeAt(index);
    if (byte === QUOTE) {
      isInString = !isInString;
    } else if (isInString) {
      if (byte === BACKSLASH) {
        index++;
      }
    } else if (byte === OPEN_BRACE || byte === OPEN_BRACKET) {
      depth++;
    } else if (byte === CLOSE_BRACE || byte === CLOSE_BRACKET) {
      if (depth === 0) {
        return index;
      }
      depth--;
    } else if (depth === 0 && (byte === COMMA || byte === COLON)) {
      return index;
    }
  }
  return null;
}
