import {updateAppMeta} from '../database/appMetaRepository';
import {useSettingsMutation} from './databaseHooks';

export function useUpdateAppMeta() {
  return useSettingsMutation(updateAppMeta);
}
