-- Proof of control over an email address: a six-digit code and, for some purposes, a link.
CREATE TABLE email_challenges (
  id TEXT PRIMARY KEY,
  purpose TEXT NOT NULL CHECK (purpose IN ('signUp', 'signIn', 'passwordReset', 'emailChange', 'identity', 'accountDeletion')),
  email TEXT NOT NULL,
  user_id TEXT REFERENCES users (id) ON DELETE CASCADE,
  code_hash TEXT NOT NULL,
  link_token_hash TEXT NOT NULL UNIQUE,
  attempt_count INTEGER NOT NULL DEFAULT 0,
  created_at TEXT NOT NULL
) STRICT;
CREATE INDEX email_challenges_by_email ON email_challenges (email);
CREATE INDEX email_challenges_by_user ON email_challenges (user_id);

-- The password of an unconfirmed sign-up. It takes effect only for the device that holds the token.
CREATE TABLE pending_passwords (
  token_hash TEXT PRIMARY KEY,
  email TEXT NOT NULL,
  password_hash TEXT NOT NULL,
  created_at TEXT NOT NULL
) STRICT;
