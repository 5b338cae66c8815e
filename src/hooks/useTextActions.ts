import {useAdapters} from '../context/AdaptersContext';
import {useShowSnackbar} from '../context/SnackbarProvider';
import {describeError} from '../domain/errorText';

/** Clipboard and share operations that report their outcome in a snackbar. */
export function useTextActions() {
  const {clipboard, dialogs} = useAdapters();
  const showSnackbar = useShowSnackbar();

  function reportError(error: unknown) {
    showSnackbar({text: describeError(error), isError: true});
  }

  function copyText(label: string, text: string) {
    clipboard
      .writeText(text)
      .then(() => showSnackbar({text: `${label} copied`}), reportError);
  }

  function pasteText(onPaste: (text: string) => void) {
    clipboard.readText().then(text => {
      if (text.trim() === '') {
        showSnackbar({text: 'Nothing to paste. Copy it first.', isError: true});
      } else {
        onPaste(text);
      }
    }, reportError);
  }

  function shareText(text: string) {
    dialogs.shareText(text).catch(reportError);
  }

  return {copyText, pasteText, shareText};
}
