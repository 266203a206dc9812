// Matches Chromium's own log of failed requests, which tests cause deliberately.
const REFUSED_REQUEST_MESSAGE = /^(Failed to load resource|WebSocket connection to)/;
// Each of tentap's list bridges registers the listItem extension.
const EDITOR_LIBRARY_MESSAGE = /^\[tiptap warn\]: Duplicate extension names found: \['listItem'\]/;

/** Hides `TestLoginPicker`, which exists only in the dev entry. */
export function hideTestLogins(page) {
  return page.route('**/dev/logins', (route) =>
    route.fulfill({ json: { items: [] }, headers: { 'access-control-allow-origin': '*' } }),
  );
}

/** Appends the page's uncaught errors, and its console messages of `messageTypes`, to `problems`. */
export function recordConsoleProblems(page, problems, messageTypes) {
  page.on('pageerror', (error) => problems.push(error.message));
  page.on('console', (message) => {
    const isProblem = messageTypes.includes(message.type());
    const isExpected = [REFUSED_REQUEST_MESSAGE, EDITOR_LIBRARY_MESSAGE].some((pattern) =>
      pattern.test(message.text()),
    );
    if (isProblem && !isExpected) problems.push(message.text());
  });
}
