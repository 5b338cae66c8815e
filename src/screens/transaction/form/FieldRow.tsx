import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {InlineError} from '../../../components/feedback/InlineError';
import {Icon} from '../../../components/Icon';
import {FIELD_ICONS} from '../../../components/icons';
import {
  BareInput,
  type BareInputProps,
} from '../../../components/inputs/BareInput';
import {ScrollAnchor} from '../../../components/layout/ScrollAnchor';
import {FIELD_LABELS, type FieldSetting} from '../../../domain/fieldSetting';
import {SPACING} from '../../../theme/metrics';
import {FONTS} from '../../../theme/typography';
import type {FieldsState} from './useFieldsState';

export interface FieldProps {
  form: FieldsState;
  setting: FieldSetting;
}

interface FieldRowProps extends FieldProps {
  inputProps: BareInputProps;
  buttons?: ReactNode;
}

/** An optional field. `children` appear below it. */
export function FieldRow({
  form,
  setting: {field, required},
  inputProps,
  buttons,
  children,
}: PropsWithChildren<FieldRowProps>) {
  const text = form.draft.fieldTexts[field];
  const error = form.errors[field];
  const caption = `${FIELD_LABELS[field]}${required ? ' (required)' : ''}`;
  const isActive = form.activeInput === field;
  const showsCaption = isActive || text !== '';
  return (
    <ScrollAnchor name={field} request={form.scrollRequest}>
      <View style={styles.row}>
        <Icon name={FIELD_ICONS[field]} color={error ? 'error' : 'accent'} />
        <View style={styles.inputColumn}>
          {showsCaption && (
            <AppText
              aria-hidden
              variant="small"
              color={isActive ? 'accent' : 'secondaryText'}
              fixedSize
              style={styles.caption}>
              {caption}
            </AppText>
          )}
          <BareInput
            aria-label={FIELD_LABELS[field]}
            placeholder={showsCaption ? undefined : caption}
            value={text}
            onChangeText={nextText =>
              form.actions.changeFieldText(field, nextText)
            }
            onFocus={() => form.actions.activateInput(field)}
            onSubmitEditing={
              inputProps.multiline ? undefined : form.actions.activateAmount
            }
            autoCorrect={false}
            style={[styles.input, showsCaption && styles.captionedInput]}
            {...inputProps}
          />
        </View>
        {buttons ? <View style={styles.buttons}>{buttons}</View> : null}
      </View>
      <InlineError message={error} style={styles.error} />
      {children}
    </ScrollAnchor>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  inputColumn: {flex: 1, marginLeft: SPACING.md},
  caption: {position: 'absolute', top: 5, fontFamily: FONTS.medium},
  input: {minHeight: 52, paddingTop: 16, paddingBottom: 16},
  captionedInput: {paddingTop: 24, paddingBottom: 8},
  buttons: {flexDirection: 'row', marginRight: -SPACING.md},
  error: {paddingLeft: 34, paddingBottom: SPACING.sm},
});
