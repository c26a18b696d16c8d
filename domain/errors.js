/** An error that callers tell apart by code. The debug log records the code and never the message. */
export class AppError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.name = "AppError";
    this.code = code;
  }
}

export function createNotFoundError(recordType, id) {
  return new AppError("record/not-found", `The ${recordType} ${id} does not exist or is deleted`);
}
