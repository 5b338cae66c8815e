import type {ComponentType} from 'react';

/**
 * Everything that differs between the phone, the browser preview and the tests.
 * Each entry point creates one implementation and passes it to `App`.
 */
export interface DeviceAdapters {
  sqlite: SqliteAdapter;
  fileSystem: FileSystemAdapter;
  dialogs: DialogAdapter;
  clipboard: ClipboardAdapter;
  TimePicker: ComponentType<TimePickerProps>;
  /** Themes the system's own controls. Null follows the system setting. */
  overrideColorScheme(colorScheme: ColorScheme | null): void;
}

export type ColorScheme = 'light' | 'dark';

export type SqlValue = string | number | null;

export interface SqlResult {
  rows: Record<string, SqlValue>[];
  /** Valid only after INSERT, UPDATE or DELETE. Excludes trigger changes. */
  changedRowCount: number;
}

export interface SqlConnection {
  /** Executes exactly one statement. `params` bind to `?` placeholders. */
  execute(sql: string, params: readonly SqlValue[]): Promise<SqlResult>;
}

export interface SqliteAdapter {
  /** Opens or creates `fileName`. An earlier connection to it is closed. */
  openConnection(fileName: string): Promise<SqlConnection>;
}

/** Paths are absolute, without a URL scheme and not percent-encoded. */
export interface FileSystemAdapter {
  /** The operating system may delete its contents. */
  cacheDirectory: string;
  /** Persistent, and not readable by other apps. */
  privateDirectory: string;
  /** Creates missing parents. Resolves if `path` exists. */
  createDirectory(path: string): Promise<void>;
  /** Returns the paths of the entries, or `[]` if `path` does not exist. */
  listDirectory(path: string): Promise<string[]>;
  /** Deletes a file or a directory tree. Resolves if `path` does not exist. */
  deletePath(path: string): Promise<void>;
  getFileSize(path: string): Promise<number>;
  /**
   * Returns at most `byteCount` bytes as base64.
   * `byteOffset + byteCount` must not exceed the file size.
   */
  readChunk(
    path: string,
    byteOffset: number,
    byteCount: number,
  ): Promise<string>;
  /** Creates the file if it does not exist. Its directory must exist. */
  appendChunk(path: string, base64: string): Promise<void>;
  getFreeByteCount(): Promise<number>;
}

export interface PickedFile {
  uri: string;
  name: string | null;
  mimeType: string | null;
  byteCount: number | null;
}

export type PickFileResult =
  {status: 'picked'; file: PickedFile} | {status: 'cancelled'};

export interface LocalFileCopy {
  path: string;
  /** Contains only `path`. The caller deletes it. */
  directory: string;
}

export interface OutgoingFile {
  /** Inside `cacheDirectory`. Its last segment is the proposed file name. */
  path: string;
  mimeType: string;
}

export type SaveFileResult = 'saved' | 'cancelled';

/** `unconfirmed`: Android does not report whether the file was sent. */
export type ShareFileResult = 'shared' | 'cancelled' | 'unconfirmed';

/** System dialogs. Cancellation is a result; only a failure rejects. */
export interface DialogAdapter {
  pickFile(): Promise<PickFileResult>;
  /** Copies `file` into `cacheDirectory`, where `readChunk` can read it. */
  copyPickedFile(file: PickedFile): Promise<LocalFileCopy>;
  saveFile(file: OutgoingFile): Promise<SaveFileResult>;
  /** Always settles, at the latest after the app returns to the foreground. */
  shareFile(file: OutgoingFile): Promise<ShareFileResult>;
  shareText(text: string): Promise<void>;
}

export interface ClipboardAdapter {
  /** Returns `''` if the clipboard contains no text. */
  readText(): Promise<string>;
  writeText(text: string): Promise<void>;
}

export interface TimeOfDay {
  /** 0 to 23. */
  hour: number;
  minute: number;
}

/**
 * The picker is mounted only while it is open. Android renders a dialog and
 * calls `onClose` when it closes; iOS renders inline and never calls `onClose`.
 */
export interface TimePickerProps {
  value: TimeOfDay;
  colorScheme: ColorScheme;
  onChange: (value: TimeOfDay) => void;
  onClose: () => void;
}
