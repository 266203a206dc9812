-- `account_token` is the opaque id that the stores attach to a purchase. `granted_until` is set by the operator.
CREATE TABLE billing_accounts (
  user_id TEXT PRIMARY KEY REFERENCES users (id) ON DELETE CASCADE,
  account_token TEXT NOT NULL UNIQUE,
  granted_until TEXT
) STRICT;

-- One row for each App Store transaction or Play purchase token. Rows outlive their account, so that a
-- refunded purchase stays refunded when it is presented for a new one.
CREATE TABLE store_purchases (
  store TEXT NOT NULL CHECK (store IN ('apple', 'google')),
  id TEXT NOT NULL,
  subscription_id TEXT NOT NULL,
  user_id TEXT REFERENCES users (id) ON DELETE SET NULL,
  -- NULL when the purchase grants nothing.
  expires_at TEXT,
  grace_until TEXT NOT NULL,
  observed_at TEXT NOT NULL,
  PRIMARY KEY (store, id)
) STRICT;
CREATE INDEX store_purchases_by_subscription ON store_purchases (store, subscription_id);
CREATE INDEX store_purchases_by_user ON store_purchases (user_id);
