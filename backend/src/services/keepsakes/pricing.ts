import type { Context } from '../../context.js';
import { productSchema, type Price, type Product, type Shop } from '../../schemas/keepsakes.js';
import { isPremium, requireUser } from '../accounts/accounts.js';

/** Prices include shipping. */
export const SUBTOTAL_CENTS: Record<Product, number> = { photoBook: 4999, bioBook: 5999, card: 1299, calendar: 2999 };

const PREMIUM_DISCOUNT_PERCENT = 10;

export function calculateDiscountCents(subtotalCents: number): number {
  return Math.floor((subtotalCents * PREMIUM_DISCOUNT_PERCENT) / 100);
}

export function createPrice(subtotalCents: number, discountCents: number): Price {
  return { subtotalCents, discountCents, totalCents: subtotalCents - discountCents };
}

/** Applies the discount to `subtotalCents` if `userId` has premium now. */
export function quotePrice(context: Context, userId: string, subtotalCents: number): Price {
  const hasDiscount = isPremium(context, requireUser(context, userId));
  return createPrice(subtotalCents, hasDiscount ? calculateDiscountCents(subtotalCents) : 0);
}

export function getShop(context: Context, userId: string): Shop {
  return {
    isOrderingAvailable: context.commerce.payments !== null,
    products: productSchema.options.map((product) => ({
      product,
      ...quotePrice(context, userId, SUBTOTAL_CENTS[product]),
    })),
  };
}
