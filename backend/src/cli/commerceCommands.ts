import { DAY_MS, getTimestamp } from '../clock.js';
import { listOrdersInProgress } from '../db/repositories/keepsakes.js';
import { requireUser } from '../services/accounts/accounts.js';
import { CARRIERS } from '../services/keepsakes/carriers.js';
import { exportOrder, markOrderDelivered, markOrderShipped, refundOrder } from '../services/keepsakes/fulfilment.js';
import { grantPremium } from '../services/premium/entitlements.js';
import { requireArgument, requireUserArgument, type Command } from './command.js';

export const commerceCommands: Command[] = [
  {
    name: 'list-orders',
    usage: '',
    description: 'Lists the paid and shipped orders, the oldest payment first.',
    run(context) {
      const orders = listOrdersInProgress(context.database);
      if (orders.length === 0) console.log('No order is waiting.');
      for (const { id, status, product, paidAt, ownerId } of orders) {
        console.log([id, status, product, paidAt, requireUser(context, ownerId).email].join('\t'));
      }
    },
  },
  {
    name: 'export-order',
    usage: '<orderId> <outputDirectory>',
    description: 'Writes the print-ready PDF and the shipping address of a paid order.',
    async run(context, [orderId, outputDirectory]) {
      const paths = await exportOrder(
        context,
        requireArgument(orderId, 'orderId'),
        requireArgument(outputDirectory, 'outputDirectory'),
      );
      console.log(paths.join('\n'));
    },
  },
  {
    name: 'ship-order',
    usage: '<orderId> <carrier> <trackingNumber>',
    description: `Marks a paid order shipped and tells the buyer. Carriers: ${CARRIERS.join(', ')}.`,
    run(context, [orderId, carrier, ...trackingNumberParts]) {
      markOrderShipped(
        context,
        requireArgument(orderId, 'orderId'),
        requireArgument(carrier, 'carrier').toLowerCase(),
        requireArgument(trackingNumberParts.join(' '), 'trackingNumber'),
      );
      console.log(`Order ${orderId} is shipped.`);
    },
  },
  {
    name: 'deliver-order',
    usage: '<orderId>',
    description: 'Marks a shipped order delivered and tells the buyer.',
    run(context, [orderId]) {
      markOrderDelivered(context, requireArgument(orderId, 'orderId'));
      console.log(`Order ${orderId} is delivered.`);
    },
  },
  {
    name: 'refund-order',
    usage: '<orderId>',
    description: 'Cancels a paid order that cannot be fulfilled, refunds it and tells the buyer.',
    run(context, [orderId]) {
      refundOrder(context, requireArgument(orderId, 'orderId'));
      console.log(`Order ${orderId} is cancelled. The running server sends the refund.`);
    },
  },
  {
    name: 'grant-premium',
    usage: '<email> <dayCount>',
    description: 'Gives premium for that many days from now, replacing an earlier grant. 0 withdraws it.',
    run(context, [email, dayCount]) {
      const user = requireUserArgument(context, email);
      if (!/^\d{1,5}$/.test(dayCount ?? ''))
        throw new Error(`<dayCount> "${dayCount}" is not a whole number from 0 to 99999.`);
      const durationMs = Number(dayCount) * DAY_MS;
      grantPremium(context, user.id, durationMs === 0 ? null : getTimestamp(context.clock, durationMs));
      console.log(`premiumUntil of ${user.email}: ${requireUser(context, user.id).premiumUntil ?? 'none'}`);
    },
  },
];
