/** A chart, file or import that is refused. `reason` is a camelCase code for the app to translate. */
export class ConversionError extends Error {
  constructor(reason, message, options) {
    super(message, options);
    this.name = 'ConversionError';
    this.reason = reason;
  }
}

/** Returns the `reason` of a ConversionError, and rethrows any other `error`. */
export function getConversionReason(error) {
  if (error instanceof ConversionError) {
    return error.reason;
  }
  throw error;
}
