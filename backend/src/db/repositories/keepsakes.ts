import type { Order, Product } from '../../schemas/keepsakes.js';
import { IS_ORDER_VISIBLE } from '../access/keepsakes.js';
import type { Database } from '../database.js';
import { isBeforeCursor, type PageParameters, LIMIT_CLAUSE } from '../pagination.js';

interface NewOrder {
  id: string;
  ownerId: string;
  /** `familyId` and `content` are null for an order whose print file was rendered when it was placed. */
  familyId: string | null;
  /** The `KeepsakeContent`, serialized as JSON. */
  content: string | null;
  product: Product;
  title: string;
  coverMediaId: string | null;
  /** The address, serialized as JSON. */
  address: string;
  subtotalCents: number;
  createdAt: string;
}

export interface OrderRow extends NewOrder {
  status: Order['status'];
  hasPrintFile: number;
  discountCents: number | null;
  receiptUrl: string | null;
  carrier: string | null;
  trackingNumber: string | null;
  paidAt: string | null;
  shippedAt: string | null;
  deliveredAt: string | null;
  cancelledAt: string | null;
}

export interface PaymentRow {
  id: string;
  orderId: string | null;
  state: 'open' | 'abandoned' | 'accepted' | 'refunded';
  discountCents: number;
  totalCents: number;
  checkoutId: string | null;
  checkoutUrl: string | null;
  chargeId: string | null;
  createdAt: string;
}

const SELECT_ORDERS = `SELECT id, owner_id AS ownerId, family_id AS familyId, content,
    product, title, cover_media_id AS coverMediaId, address, status,
    has_print_file AS hasPrintFile, subtotal_cents AS subtotalCents, discount_cents AS discountCents,
    receipt_url AS receiptUrl, carrier, tracking_number AS trackingNumber, created_at AS createdAt, paid_at AS paidAt,
    shipped_at AS shippedAt, delivered_at AS deliveredAt, cancelled_at AS cancelledAt
  FROM keepsake_orders`;

const SELECT_PAYMENTS = `SELECT id, order_id AS orderId, state, discount_cents AS discountCents, total_cents AS totalCents,
    checkout_id AS checkoutId, checkout_url AS checkoutUrl, charge_id AS chargeId, created_at AS createdAt
  FROM keepsake_payments`;

export function findOrder(database: Database, id: string): OrderRow | undefined {
  return database.get(`${SELECT_ORDERS} WHERE id = :id`, { id });
}

export function findVisibleOrder(
  database: Database,
  parameters: { viewerId: string; id: string },
): OrderRow | undefined {
  return database.get(`${SELECT_ORDERS} WHERE id = :id AND ${IS_ORDER_VISIBLE}`, parameters);
}

export function listVisibleOrders(database: Database, parameters: PageParameters & { viewerId: string }): OrderRow[] {
  return database.all(
    `${SELECT_ORDERS} WHERE ${IS_ORDER_VISIBLE} AND ${isBeforeCursor('keepsake_orders')}
     ORDER BY created_at DESC, seq DESC ${LIMIT_CLAUSE}`,
    parameters,
  );
}

export function listOrdersInProgress(database: Database): OrderRow[] {
  return database.all(`${SELECT_ORDERS} WHERE status IN ('paid', 'shipped') ORDER BY paid_at`);
}

export function countUnpaidOrders(database: Database, ownerId: string): number {
  return database.pluck("SELECT id FROM keepsake_orders WHERE owner_id = :ownerId AND status = 'unpaid'", { ownerId })
    .length;
}

export function insertOrder(database: Database, order: NewOrder): void {
  database.run(
    `INSERT INTO keepsake_orders (id, owner_id, family_id, content, product, title, cover_media_id, address, status,
       subtotal_cents, created_at)
     VALUES (:id, :ownerId, :familyId, :content, :product, :title, :coverMediaId, :address, 'unpaid',
       :subtotalCents, :createdAt)`,
    order,
  );
}

export function updateOrder(database: Database, order: OrderRow): void {
  database.run(
    `UPDATE keepsake_orders SET status = :status, has_print_file = :hasPrintFile, discount_cents = :discountCents,
       receipt_url = :receiptUrl, carrier = :carrier, tracking_number = :trackingNumber, paid_at = :paidAt,
       shipped_at = :shippedAt, delivered_at = :deliveredAt, cancelled_at = :cancelledAt
     WHERE id = :id`,
    order,
  );
}

export function findPayment(database: Database, id: string): PaymentRow | undefined {
  return database.get(`${SELECT_PAYMENTS} WHERE id = :id`, { id });
}

/** An order has at most one open payment, and at most one accepted. */
export function findOrderPayment(
  database: Database,
  orderId: string,
  state: 'open' | 'accepted',
): PaymentRow | undefined {
  return database.get(`${SELECT_PAYMENTS} WHERE order_id = :orderId AND state = :state`, { orderId, state });
}

export function upsertPayment(database: Database, payment: PaymentRow): void {
  database.run(
    `INSERT INTO keepsake_payments (id, order_id, state, discount_cents, total_cents, checkout_id, checkout_url,
       charge_id, created_at)
     VALUES (:id, :orderId, :state, :discountCents, :totalCents, :checkoutId, :checkoutUrl, :chargeId, :createdAt)
     ON CONFLICT (id) DO UPDATE SET state = :state, checkout_id = :checkoutId, checkout_url = :checkoutUrl,
       charge_id = :chargeId`,
    payment,
  );
}
