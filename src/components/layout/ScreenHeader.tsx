import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useNavigation} from '@react-navigation/native';
import {makeStyles} from '@rneui/themed';
import {type PropsWithChildren, type ReactNode, useContext} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {SPACING} from '../../theme/metrics';
import {AppText} from '../AppText';
import {IconButton} from '../inputs/IconButton';

const MAX_FULL_SIZE_LENGTH = 30;

interface ScreenHeaderProps {
  /** Omit it to give `actions` the whole bar. */
  title?: string;
  actions?: ReactNode;
}

/** Has a back button outside the tabs. `children` extend it below the bar. */
export function ScreenHeader({
  title,
  actions,
  children,
}: PropsWithChildren<ScreenHeaderProps>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    <View style={[styles.header, {paddingTop: insets.top}]}>
      <View style={[styles.bar, isTab && styles.tabBar]}>
        {!isTab && (
          <IconButton
            icon="arrow-back"
            label="Back"
            color="onPrimary"
            onPress={navigation.goBack}
          />
        )}
        {title !== undefined && (
          <AppText
            role="heading"
            variant={title.length > MAX_FULL_SIZE_LENGTH ? 'strong' : 'title'}
            color="onPrimary"
            numberOfLines={2}
            fixedSize
            style={styles.title}>
            {title}
          </AppText>
        )}
        {actions}
      </View>
      {children}
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  header: {backgroundColor: colors.header},
  bar: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
  },
  tabBar: {paddingLeft: SPACING.md},
  title: {flex: 1, paddingLeft: SPACING.xs, paddingVertical: SPACING.xs},
}));
