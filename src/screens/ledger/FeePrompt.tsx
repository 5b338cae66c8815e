import {useNavigation} from '@react-navigation/native';

import {IconButton} from '../../components/inputs/IconButton';
import {ListCard} from '../../components/layout/ListCard';
import {MenuRow} from '../../components/layout/MenuRow';
import {useSettings} from '../../context/SettingsContext';
import {useUpdateAppMeta} from '../../hooks/useAppMeta';

export function FeePrompt() {
  const navigation = useNavigation();
  const {feeRules, appMeta} = useSettings();
  const updateAppMeta = useUpdateAppMeta();
  const hasFees = feeRules.some(rule => rule.mode !== 'NONE');
  if (hasFees || appMeta.feePromptDismissedAt !== null) {
    return null;
  }

  return (
    <ListCard>
      <MenuRow
        icon={{icon: 'sell', tone: 'success'}}
        title="Set your fees"
        subtitle="Until you do, every fee is ₱0."
        onPress={() => navigation.navigate('Wallets')}
        actions={
          <IconButton
            icon="close"
            label="Dismiss fee reminder"
            size={20}
            onPress={() =>
              updateAppMeta.mutate({feePromptDismissedAt: Date.now()})
            }
          />
        }
      />
    </ListCard>
  );
}
