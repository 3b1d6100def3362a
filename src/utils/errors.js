import { i18n } from '../i18n';

export function isCancellation(error) {
  return error?.code === 'cancelled';
}

export function getErrorMessage(error) {
  const fallbackKey =
    error?.status >= 500 ? 'errors.server_error' : 'errors.unknown';
  return i18n.t([`errors.${error?.code}`, fallbackKey]);
}

/** Copies `error.fields` into a react-hook-form; returns whether there were any. */
export function applyFieldErrors(error, setError) {
  const fieldErrors = Object.entries(error?.fields ?? {});
  fieldErrors.forEach(([name, code]) => {
    const key = `errors.${code}`;
    setError(name, {
      type: code,
      message: i18n.exists(key) ? key : 'errors.invalid',
    });
  });
  return fieldErrors.length > 0;
}

/** Translates a form error whose `message` is a key or `{key, values}`. */
export function getFieldErrorMessage(fieldError) {
  const message = fieldError?.message;
  if (!message) {
    return undefined;
  }
  return typeof message === 'string'
    ? i18n.t(message)
    : i18n.t(message.key, message.values);
}
