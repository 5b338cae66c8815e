import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Tone} from '../../theme/colors';
import {SPACING} from '../../theme/metrics';
import {useCompactLayout} from '../../theme/useCompactLayout';
import {AppText} from '../AppText';
import type {IconName} from '../Icon';
import {IconCircle} from '../IconCircle';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
}

/** `children` are the actions that the user can take next. */
export function EmptyState({
  icon,
  tone = 'accent',
  title,
  message,
  children,
}: PropsWithChildren<EmptyStateProps>) {
  const {isShort} = useCompactLayout();
  return (
    <View style={[styles.container, isShort && styles.compact]}>
      <IconCircle icon={icon} tone={tone} size={isShort ? 56 : 88} />
      <View style={styles.text}>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        <AppText color="secondaryText" align="center">
          {message}
        </AppText>
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 32,
  },
  compact: {gap: SPACING.md, paddingVertical: SPACING.xl},
  text: {gap: SPACING.xs, maxWidth: 300},
  actions: {gap: SPACING.xs, minWidth: 196},
});
