import type {PropsWithChildren} from 'react';

import {useExclusiveAction} from '../../hooks/useExclusiveAction';
import {AppText} from '../AppText';
import {SaveErrorNotice} from '../feedback/SaveErrorNotice';
import type {IconName} from '../Icon';
import {AppButton} from '../inputs/AppButton';
import {ButtonRow} from '../inputs/ButtonRow';
import {BottomSheet} from './BottomSheet';

interface ConfirmSheetProps {
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Runs once at a time. A rejection is shown in the sheet. */
  onConfirm: () => void | Promise<void>;
  onClose: () => void;
}

/** Asks before a destructive action. */
export function ConfirmSheet({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onClose,
  children,
}: PropsWithChildren<ConfirmSheetProps>) {
  const {runAction, error, isBusy} = useExclusiveAction();
  return (
    <BottomSheet
      title={title}
      icon={{icon, tone: 'error'}}
      onClose={onClose}
      footer={
        <ButtonRow>
          <AppButton variant="outline" label={cancelLabel} onPress={onClose} />
          <AppButton
            variant="danger"
            label={confirmLabel}
            isBusy={isBusy}
            onPress={() => runAction(async () => onConfirm())}
          />
        </ButtonRow>
      }>
      <AppText color="secondaryText">{message}</AppText>
      {children}
      <SaveErrorNotice error={error} />
    </BottomSheet>
  );
}
