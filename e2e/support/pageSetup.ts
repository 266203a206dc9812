// Matches Chromium's own log of failed requests, which tests cause deliberately.
const REFUSED_REQUEST_MESSAGE = /^(Failed to load resource|WebSocket connection to)/;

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
    if (isProblem && !REFUSED_REQUEST_MESSAGE.test(message.text())) problems.push(message.text());
  });
}
