/** Something typed cannot be used. The notice says why, and where. */
export class InputError extends Error {
  constructor(notice) {
    super(notice.key);
    this.notice = notice;
  }
}

export function refuse(reason, details) {
  throw new InputError({ key: `input.${reason}`, ...details });
}

/** Gives `{ value }`, or `{ error }` with the notice when `read` refuses its input. */
export function attempt(read) {
  try {
    return { value: read() };
  } catch (error) {
    if (error instanceof InputError) return { error: error.notice };
    throw error;
  }
}
