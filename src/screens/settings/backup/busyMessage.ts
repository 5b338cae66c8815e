import type {SnackbarMessage} from '../../../context/SnackbarProvider';

/** The response to Back while an export or a restore is running. */
export const BUSY_MESSAGE: SnackbarMessage = {
  text: 'Please wait until this finishes',
  isError: true,
};
