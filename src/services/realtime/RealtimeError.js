/** A request that the server refused, or whose `ack` did not arrive. */
export class RealtimeError extends Error {
  /**
   * @param {{ code: string, detail: string, isRetryable: boolean }} failure
   *   `code` is a server error code, or `network`
   */
  constructor({ code, detail, isRetryable }) {
    super(detail);
    this.name = 'RealtimeError';
    this.code = code;
    this.isRetryable = isRetryable;
  }
}
