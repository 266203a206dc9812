-- The print file is in media storage, under the order's id.
CREATE TABLE keepsake_orders (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  owner_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  product TEXT NOT NULL CHECK (product IN ('photoBook', 'bioBook', 'card', 'calendar')),
  title TEXT NOT NULL,
  -- Looked up with the buyer's visibility at read time, so it may name a photo that is gone.
  cover_media_id TEXT,
  -- A JSON object.
  address TEXT NOT NULL,
  status TEXT NOT NULL CHECK (status IN ('unpaid', 'paid', 'shipped', 'delivered', 'cancelled')),
  has_print_file INTEGER NOT NULL DEFAULT 0,
  subtotal_cents INTEGER NOT NULL,
  -- NULL until the order is paid.
  discount_cents INTEGER,
  receipt_url TEXT,
  carrier TEXT,
  tracking_number TEXT,
  created_at TEXT NOT NULL,
  paid_at TEXT,
  shipped_at TEXT,
  delivered_at TEXT,
  cancelled_at TEXT
) STRICT;
CREATE INDEX keepsake_orders_by_owner ON keepsake_orders (owner_id, created_at, seq);
CREATE INDEX keepsake_orders_in_progress ON keepsake_orders (paid_at) WHERE status IN ('paid', 'shipped');

-- One row for each attempt to pay. Rows outlive their order, so that a late payment can be refunded.
CREATE TABLE keepsake_payments (
  id TEXT PRIMARY KEY,
  order_id TEXT REFERENCES keepsake_orders (id) ON DELETE SET NULL,
  state TEXT NOT NULL CHECK (state IN ('open', 'abandoned', 'accepted', 'refunded')),
  discount_cents INTEGER NOT NULL,
  total_cents INTEGER NOT NULL,
  checkout_id TEXT,
  checkout_url TEXT,
  charge_id TEXT,
  created_at TEXT NOT NULL
) STRICT;
CREATE INDEX keepsake_payments_by_order ON keepsake_payments (order_id);

-- Orders are deleted only with their account. That removes the print file and refunds what was not shipped.
CREATE TRIGGER keepsake_orders_before_delete BEFORE DELETE ON keepsake_orders BEGIN
  INSERT INTO jobs (type, payload, run_at) VALUES ('keepsakes.deletePrintFile', json_object('orderId', old.id), '');
  INSERT INTO jobs (type, payload, run_at)
  SELECT 'keepsakes.refundCharge', json_object('chargeId', charge_id), '' FROM keepsake_payments
  WHERE order_id = old.id AND state = 'accepted' AND old.status = 'paid';
END;
