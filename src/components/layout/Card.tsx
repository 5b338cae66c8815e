import {makeStyles} from '@rneui/themed';
import type {PropsWithChildren} from 'react';
import {type StyleProp, View, type ViewStyle} from 'react-native';

import {CARD_SHADOW, RADIUS, SPACING} from '../../theme/metrics';
import {AppText} from '../AppText';

interface CardProps {
  title?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({title, style, children}: PropsWithChildren<CardProps>) {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      {title !== undefined && (
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  card: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
    boxShadow: CARD_SHADOW,
  },
}));
