import {type FieldSetting, OPTIONAL_FIELDS} from '../domain/fieldSetting';
import type {SqlSession} from './connection';
import {upsertRows} from './statements';

const FIELD_SETTINGS_TABLE = {
  name: 'field_settings',
  columns: ['field', 'visible', 'required', 'updatedAt'],
} as const;

interface FieldSettingRow extends Pick<FieldSetting, 'field' | 'updatedAt'> {
  visible: number;
  required: number;
}

/** In the order of `OPTIONAL_FIELDS`. */
export async function listFieldSettings(
  session: SqlSession,
): Promise<FieldSetting[]> {
  const rows = await session.selectRows<FieldSettingRow>(
    'SELECT * FROM field_settings',
  );
  return rows
    .map(row => ({
      ...row,
      visible: row.visible === 1,
      required: row.required === 1,
    }))
    .sort(
      (left, right) =>
        OPTIONAL_FIELDS.indexOf(left.field) -
        OPTIONAL_FIELDS.indexOf(right.field),
    );
}

/** A hidden field is stored as not required. */
export function saveFieldSettings(
  session: SqlSession,
  fieldSettings: readonly FieldSetting[],
): Promise<void> {
  const rows = fieldSettings.map(setting => ({
    ...setting,
    visible: Number(setting.visible),
    required: Number(setting.visible && setting.required),
  }));
  return upsertRows(session, FIELD_SETTINGS_TABLE, 'field', rows);
}
