import type {DiscardGuard} from '../../hooks/useDiscardGuard';
import {ConfirmSheet} from './ConfirmSheet';

export function DiscardSheet({guard}: {guard: DiscardGuard}) {
  if (!guard.isPrompting) {
    return null;
  }
  return (
    <ConfirmSheet
      icon="edit-off"
      title="Discard changes?"
      message="What you changed here has not been saved."
      cancelLabel="Keep editing"
      confirmLabel="Discard"
      onConfirm={guard.closeScreen}
      onClose={guard.dismissPrompt}
    />
  );
}
