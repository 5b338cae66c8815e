import type {BackupSection} from './backup';

export interface RecordLocation {
  section: BackupSection;
  /** Zero-based. */
  index: number;
}

/** Why a file is not a valid backup. */
export type BackupDefect =
  | {kind: 'emptyFile' | 'oversizedFile' | 'truncatedFile' | 'wrongFormat'}
  | {kind: 'malformedJson' | 'oversizedRecord'; byteOffset: number}
  | {kind: 'newerVersion' | 'invalidVersion'; value: unknown}
  | {kind: 'missingSection' | 'repeatedSection'; section: BackupSection}
  | {kind: 'invalidSection'; section: BackupSection}
  | ({kind: 'invalidRecord'} & RecordLocation)
  | ({
      kind: 'invalidField' | 'repeatedValue' | 'unknownWallet';
      field: string;
      /** Undefined if the field is missing. */
      value: unknown;
    } & RecordLocation);

export class InvalidBackupError extends Error {
  readonly defect: BackupDefect;

  constructor(defect: BackupDefect) {
    super(`Invalid backup: ${JSON.stringify(defect)}`);
    this.name = 'InvalidBackupError';
    this.defect = defect;
  }
}

export class InsufficientSpaceError extends Error {
  readonly missingByteCount: number;

  constructor(requiredByteCount: number, freeByteCount: number) {
    super(
      `requiredByteCount ${requiredByteCount} exceeds freeByteCount ${freeByteCount}`,
    );
    this.name = 'InsufficientSpaceError';
    this.missingByteCount = requiredByteCount - freeByteCount;
  }
}
