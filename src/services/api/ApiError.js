import { isCancel } from 'axios';

const CONNECTION_ERROR_CODES = ['network', 'timeout'];
const AXIOS_TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];

export class ApiError extends Error {
  /**
   * @param {object} error
   * @param {string} error.code The server's code, or `network`, `timeout`, `server_error` or `cancelled`.
   * @param {string} [error.detail]
   * @param {number | null} [error.status] Null when no response arrived.
   * @param {Record<string, string>} [error.fields] Error codes by field name.
   */
  constructor({ code, detail = code, status = null, fields = {} }) {
    super(detail);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.fields = fields;
  }

  get isConnectionError() {
    return CONNECTION_ERROR_CODES.includes(this.code);
  }

  /** Whether the same request may succeed later. */
  get isRetryable() {
    return this.isConnectionError || this.status >= 500;
  }
}

export function createApiError(axiosError) {
  const { code, message, response } = axiosError;
  if (isCancel(axiosError)) {
    return new ApiError({ code: 'cancelled', detail: message });
  }
  if (!response) {
    const isTimeout = AXIOS_TIMEOUT_CODES.includes(code);
    return new ApiError({
      code: isTimeout ? 'timeout' : 'network',
      detail: message,
    });
  }
  // A proxy in front of the server answers without the API's error shape.
  return new ApiError({
    code: response.data?.code ?? 'server_error',
    detail: response.data?.detail ?? message,
    status: response.status,
    fields: response.data?.fields ?? {},
  });
}
