import type {BackupSettings} from './backup';
import type {FeeRule} from './feeRule';
import {
  createDefaultFieldSetting,
  type FieldSetting,
  OPTIONAL_FIELDS,
} from './fieldSetting';
import {createRecordId} from './recordMetadata';
import {foldCase} from './text';
import {MAX_WALLET_NAME_LENGTH, type Wallet} from './wallet';

/** The records of a backup file, counted by merge result. */
export interface MergeCounts {
  addedCount: number;
  updatedCount: number;
  unchangedCount: number;
}

export function hasChanges({addedCount, updatedCount}: MergeCounts): boolean {
  return addedCount + updatedCount > 0;
}

export interface SettingsMerge {
  /** Every local and added row. A wallet may still lack a fee rule. */
  settings: BackupSettings;
  /** The local id of each file wallet that matches a local wallet. */
  localWalletIds: Map<string, string>;
  counts: MergeCounts;
}

/** A record of the file and the local record that it corresponds to, if any. */
interface Match<T> {
  incoming: T;
  local: T | undefined;
}

interface Versioned {
  updatedAt: number;
}

/** A matched row keeps its local id, so no local reference changes. */
export function mergeSettings(
  local: BackupSettings,
  file: BackupSettings,
): SettingsMerge {
  const walletMatches = matchWallets(local.wallets, file.wallets);
  const localWalletIds = new Map(
    walletMatches.flatMap(match =>
      match.local ? [[match.incoming.id, match.local.id] as const] : [],
    ),
  );
  const ruleMatches = matchFeeRules(
    local.feeRules,
    file.feeRules,
    localWalletIds,
  );
  const fieldMatches = file.fieldSettings.map(incoming => ({
    incoming,
    local: local.fieldSettings.find(({field}) => field === incoming.field),
  }));

  const wallets = applyMatches(local.wallets, walletMatches.map(keepLocalId));
  return {
    settings: {
      wallets: ensureActiveWallet(renameCollisions(wallets, local.wallets)),
      feeRules: applyMatches(local.feeRules, ruleMatches.map(keepLocalId)),
      fieldSettings: addMissingFields(
        applyMatches(local.fieldSettings, fieldMatches),
      ),
    },
    localWalletIds,
    counts: countMatches([...walletMatches, ...ruleMatches, ...fieldMatches]),
  };
}

/** One-to-one, because names are unique on each side. */
function matchWallets(
  localWallets: readonly Wallet[],
  fileWallets: readonly Wallet[],
): Match<Wallet>[] {
  const fileIds = new Set(fileWallets.map(wallet => wallet.id));
  return fileWallets.map(incoming => ({
    incoming,
    local:
      localWallets.find(({id}) => id === incoming.id) ??
      localWallets.find(
        ({id, name}) =>
          !fileIds.has(id) && foldCase(name) === foldCase(incoming.name),
      ),
  }));
}

function matchFeeRules(
  localRules: readonly FeeRule[],
  fileRules: readonly FeeRule[],
  localWalletIds: ReadonlyMap<string, string>,
): Match<FeeRule>[] {
  const localIds = new Set(localRules.map(rule => rule.id));
  return fileRules.map(fileRule => {
    const walletId = localWalletIds.get(fileRule.walletId) ?? fileRule.walletId;
    // An added rule must not overwrite another wallet's rule with the same id.
    const id = localIds.has(fileRule.id) ? createRecordId() : fileRule.id;
    return {
      incoming: {...fileRule, id, walletId},
      local: localRules.find(
        rule => rule.walletId === walletId && rule.txType === fileRule.txType,
      ),
    };
  });
}

function keepLocalId<T extends {id: string}>({
  incoming,
  local,
}: Match<T>): Match<T> {
  return {incoming: {...incoming, id: (local ?? incoming).id}, local};
}

/** A tie keeps the local record. */
function isUpdate({incoming, local}: Match<Versioned>): boolean {
  return local !== undefined && incoming.updatedAt > local.updatedAt;
}

function isAddition({local}: Match<Versioned>): boolean {
  return local === undefined;
}

function applyMatches<T extends Versioned>(
  localRecords: readonly T[],
  matches: readonly Match<T>[],
): T[] {
  const updates = matches.filter(isUpdate);
  return [
    ...localRecords.map(
      record => updates.find(({local}) => local === record)?.incoming ?? record,
    ),
    ...matches.filter(isAddition).map(match => match.incoming),
  ];
}

function countMatches(matches: readonly Match<Versioned>[]): MergeCounts {
  const addedCount = matches.filter(isAddition).length;
  const updatedCount = matches.filter(isUpdate).length;
  return {
    addedCount,
    updatedCount,
    unchangedCount: matches.length - addedCount - updatedCount,
  };
}

/** Of two wallets with one name, the one that had it locally keeps it. */
function renameCollisions(
  wallets: readonly Wallet[],
  localWallets: readonly Wallet[],
): Wallet[] {
  const nameKeys = wallets.map(wallet => foldCase(wallet.name));
  return wallets.map(wallet => {
    const nameKey = foldCase(wallet.name);
    const isUnique = nameKeys.filter(key => key === nameKey).length === 1;
    const isLocalName = localWallets.some(
      ({id, name}) => id === wallet.id && foldCase(name) === nameKey,
    );
    if (isUnique || isLocalName) {
      return wallet;
    }
    const name = addNumericSuffix(wallet.name, nameKeys);
    nameKeys.push(foldCase(name));
    return {...wallet, name};
  });
}

function addNumericSuffix(name: string, usedKeys: readonly string[]): string {
  for (let suffixNumber = 2; ; suffixNumber++) {
    const suffix = ` ${suffixNumber}`;
    const prefix = Array.from(name)
      .slice(0, MAX_WALLET_NAME_LENGTH - suffix.length)
      .join('');
    const candidate = prefix.trimEnd() + suffix;
    if (!usedKeys.includes(foldCase(candidate))) {
      return candidate;
    }
  }
}

function ensureActiveWallet(wallets: Wallet[]): Wallet[] {
  return wallets.some(wallet => wallet.active)
    ? wallets
    : wallets.map((wallet, index) => ({...wallet, active: index === 0}));
}

function addMissingFields(settings: readonly FieldSetting[]): FieldSetting[] {
  return OPTIONAL_FIELDS.map(
    field =>
      settings.find(setting => setting.field === field) ??
      createDefaultFieldSetting(field),
  );
}
