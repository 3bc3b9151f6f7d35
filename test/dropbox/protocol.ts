/** A route throws this to answer with an error status. */
export class HttpError extends Error {
  constructor(status, body) {
    super(`HTTP ${status}`);
    this.reply = { status, body };
  }
}

/** Answers 400 with a plain-text `message` unless `condition` holds. */
export function assertValidInput(condition, message) {
  if (!condition) {
    throw new HttpError(400, `Error in call to API function: ${message}`);
  }
}

export function buildErrorBody(tag, fields = {}) {
  return { error_summary: `${tag}/..`, error: { '.tag': tag, ...fields } };
}

export function parseRpcArgument({ method, headers, body }) {
  assertValidInput(method === 'POST', 'the method must be POST');
  assertValidInput(
    headers['content-type'] === 'application/json',
    'Content-Type must be application/json',
  );
  return JSON.parse(body);
}

export function parseHeaderArgument({ headers }) {
  const json = headers['dropbox-api-arg'] ?? '';
  assertValidInput(/^[ -~]+$/.test(json), 'Dropbox-API-Arg must be ASCII');
  const argument = JSON.parse(json);
  assertValidInput(argument.path.startsWith('/'), 'path must start with "/"');
  return argument;
}
