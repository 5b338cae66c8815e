import {View} from 'react-native';

import {OptionRow} from '../../components/inputs/OptionRow';
import {ListCard} from '../../components/layout/ListCard';
import {Screen} from '../../components/layout/Screen';
import {ScreenScrollView} from '../../components/layout/ScreenScrollView';
import {useSettings} from '../../context/SettingsContext';
import {useUpdateAppMeta} from '../../hooks/useAppMeta';
import {APPEARANCE_LABELS} from './settingsText';

const OPTIONS = [
  {appearance: 'SYSTEM', description: 'Follows your phone’s dark mode'},
  {appearance: 'LIGHT', description: 'Easier to read in daylight'},
  {appearance: 'DARK', description: 'Easier on the eyes at night'},
] as const;

export function AppearanceScreen() {
  const {appMeta} = useSettings();
  const updateAppMeta = useUpdateAppMeta();
  return (
    <Screen header="Appearance">
      <ScreenScrollView>
        <View role="radiogroup" aria-label="Appearance">
          <ListCard>
            {OPTIONS.map(({appearance, description}) => (
              <OptionRow
                key={appearance}
                role="radio"
                label={APPEARANCE_LABELS[appearance]}
                description={description}
                isSelected={appearance === appMeta.appearance}
                onPress={() => updateAppMeta.mutate({appearance})}
              />
            ))}
          </ListCard>
        </View>
      </ScreenScrollView>
    </Screen>
  );
}
