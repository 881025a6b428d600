import {showErrorToast} from '../../hooks/useApi';
import type {RequestError} from '../../services/ApiClient';

/** Shows a rejected name beside its field, and any other error as a toast. */
export function showProfileError(
  error: RequestError,
  setFieldError: (name: 'displayName', error: {message: string}) => void,
): void {
  if (error.code === 'name_not_allowed') {
    setFieldError('displayName', {message: error.message});
  } else {
    showErrorToast(error);
  }
}
