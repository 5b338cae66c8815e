import {
  listFieldSettings,
  saveFieldSettings,
} from '../database/fieldSettingRepository';
import type {FieldSetting} from '../domain/fieldSetting';
import {getNextUpdatedAt} from '../domain/recordMetadata';
import {useSettingsMutation} from './databaseHooks';

type FieldSettingChanges = Pick<FieldSetting, 'field'> &
  Partial<Pick<FieldSetting, 'visible' | 'required'>>;

export function useUpdateFieldSetting() {
  return useSettingsMutation(async (session, changes: FieldSettingChanges) => {
    const changedSettings = (await listFieldSettings(session))
      .filter(({field}) => field === changes.field)
      .map(setting => ({
        ...setting,
        ...changes,
        updatedAt: getNextUpdatedAt(setting.updatedAt, Date.now()),
      }));
    await saveFieldSettings(session, changedSettings);
  });
}
