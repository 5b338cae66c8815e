import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {FIELD_ICONS} from '../../components/icons';
import {LabeledSwitch} from '../../components/inputs/LabeledSwitch';
import {Footnote} from '../../components/layout/Footnote';
import {ListCard} from '../../components/layout/ListCard';
import {Screen} from '../../components/layout/Screen';
import {ScreenScrollView} from '../../components/layout/ScreenScrollView';
import {useSettings} from '../../context/SettingsContext';
import {FIELD_LABELS} from '../../domain/fieldSetting';
import {useUpdateFieldSetting} from '../../hooks/useFieldSettings';
import {SPACING} from '../../theme/metrics';

export function FieldSettingsScreen() {
  const {fieldSettings} = useSettings();
  const updateFieldSetting = useUpdateFieldSetting();
  return (
    <Screen header="Field Settings">
      <ScreenScrollView>
        <ListCard>
          <View aria-hidden style={[styles.row, styles.titleRow]}>
            {['Shown', 'Required'].map(title => (
              <AppText
                key={title}
                variant="small"
                color="secondaryText"
                align="center"
                fixedSize
                style={styles.switchColumn}>
                {title}
              </AppText>
            ))}
          </View>
          {fieldSettings.map(({field, visible, required}) => (
            <View key={field} style={styles.row}>
              <Icon
                name={FIELD_ICONS[field]}
                color={visible ? 'accent' : 'secondaryText'}
              />
              <AppText variant="medium" style={styles.label}>
                {FIELD_LABELS[field]}
              </AppText>
              <View style={styles.switchColumn}>
                <LabeledSwitch
                  label={`${FIELD_LABELS[field]} shown`}
                  value={visible}
                  onChange={value =>
                    updateFieldSetting.mutate({field, visible: value})
                  }
                />
              </View>
              <View style={styles.switchColumn}>
                <LabeledSwitch
                  label={`${FIELD_LABELS[field]} required`}
                  value={required}
                  disabled={!visible}
                  onChange={value =>
                    updateFieldSetting.mutate({field, required: value})
                  }
                />
              </View>
            </View>
          ))}
        </ListCard>
        <Footnote>Hiding a field keeps what you already saved in it.</Footnote>
        <Footnote>
          Provider charge is what the wallet charged your store, such as ₱3 on a
          load.
        </Footnote>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.xs,
  },
  titleRow: {justifyContent: 'flex-end', paddingVertical: SPACING.md},
  label: {flex: 1, marginLeft: SPACING.md},
  switchColumn: {width: 60},
});
