/** The one error type that device services reject with, so that screens never see a library's codes. */
export class DeviceError extends Error {
  /**
   * @param {'permission_denied' | 'unavailable' | 'failed'} code
   * @param {string} message
   * @param {{ cause?: unknown }} [options]
   */
  constructor(code, message, options) {
    super(message, options);
    this.name = 'DeviceError';
    this.code = code;
  }
}
