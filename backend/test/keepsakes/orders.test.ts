import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { commerceCommands } from '../../src/cli/commerceCommands.js';
import { createOrder } from '../../src/services/keepsakes/orders.js';
import { removeMedia } from '../../src/services/media/cleanup.js';
import { createPremiumFamily, postPhoto } from '../premium/support.js';
import { ADDRESS, createPaidOrder, createUnpaidOrder } from './support.js';

const fetchPreview = async (member, content) =>
  (await member.post(`${member.familyPath}/keepsake-previews`, { content })).body;

/** Resolves to what the command printed. */
async function runCommand(app, name, ...args) {
  const log = vi.spyOn(console, 'log').mockImplementation(() => undefined);
  onTestFinished(() => log.mockRestore());
  await commerceCommands.find((command) => command.name === name).run(app.context, args);
  await app.context.jobs.runDueJobs();
  return log.mock.calls.join('\n');
}

describe('keepsake content', () => {
  it('warns of low-resolution photos and of characters that cannot be printed', async () => {
    const { app, ann } = await createPremiumFamily();
    const large = await postPhoto(app, ann, { text: 'Zoë 🎂 ก' }, { width: 2000, height: 1500 });
    const small = await postPhoto(app, ann);

    const result = await fetchPreview(ann, {
      source: 'photos',
      title: 'Summer',
      mediaIds: [large.mediaId, small.mediaId],
    });

    expect(result).toMatchObject({ lowResolutionPhotoIds: [small.mediaId], unprintableCharacters: ['ก'] });
  });

  it('refuses a photo that was not shared with the whole family', async () => {
    const { app, ann, ben } = await createPremiumFamily();
    const { mediaId } = await postPhoto(app, ben, { audience: 'selected', viewerIds: [ann.userId] });

    expect((await fetchPreview(ann, { source: 'photos', title: 'Summer', mediaIds: [mediaId] })).code).toBe(
      'NOT_FOUND',
    );
  });

  it('refuses a yearbook without premium', async () => {
    const { ben } = await createPremiumFamily();

    expect((await fetchPreview(ben, { source: 'yearbook', year: 2027 })).code).toBe('PREMIUM_REQUIRED');
  });

  it('refuses a biography that is not approved', async () => {
    const { ann, ben } = await createPremiumFamily();

    expect((await fetchPreview(ann, { source: 'biography', personId: ben.personId })).code).toBe(
      'BIOGRAPHY_NOT_APPROVED',
    );
  });

  it('refuses a card until it is delivered', async () => {
    const { app, ann, familyId, familyPath } = await createPremiumFamily();
    await app.addMember('Eve', { familyId, birthDate: '1957-06-05' });
    const [card] = (await ann.get(`${familyPath}/cards`)).body.items;
    expect((await fetchPreview(ann, { source: 'card', cardId: card.id })).code).toBe('CARD_NOT_DELIVERED');

    await app.setTime('2027-06-05T08:00:00.000Z');

    expect((await fetchPreview(ann, { source: 'card', cardId: card.id })).title).toBe('Happy birthday, Eve');
  });

  it('puts a leap-day birthday on 28 February of a calendar for a common year', async () => {
    const { app, ann, familyId } = await createPremiumFamily();
    await app.addMember('Eve', { familyId, birthDate: '1960-02-29' });

    const { pages } = await fetchPreview(ann, { source: 'calendar', startMonth: '2029-01' });

    expect(pages).toHaveLength(13);
    expect(pages[2]).toMatchObject({ title: 'February 2029', birthdays: [{ day: 28, name: 'Eve' }] });
  });
});

describe('orders', () => {
  it('renders a print file with bleed', async () => {
    const { ann, orderPath } = await createUnpaidOrder();

    expect((await ann.get(`${orderPath}/pdf`)).body).toContain('/BleedBox [0 0 594 594]');
  });

  it('hides an order from other members', async () => {
    const { ben, orderPath } = await createUnpaidOrder();

    expect([(await ben.get(orderPath)).status, (await ben.get(`${orderPath}/pdf`)).status]).toEqual([404, 404]);
  });

  it('removes the print file of a cancelled order', async () => {
    const { app, ann, order, orderPath } = await createUnpaidOrder();

    await ann.post(`${orderPath}/cancel`);

    expect(existsSync(app.mediaStorage.getPath(order.id, 'print.pdf'))).toBe(false);
  });

  it('cancels an order whose photo is removed before its print file is rendered', async () => {
    const { app, ann, familyId, content } = await createUnpaidOrder();
    const { id } = createOrder(app.context, ann.userId, familyId, {
      content,
      address: { ...ADDRESS, unit: '', region: '' },
    });

    await removeMedia(app.context, content.mediaIds[0]);
    await app.context.jobs.runDueJobs();

    expect((await ann.get(`/api/orders/${id}`)).body.status).toBe('cancelled');
  });

  it('is unavailable without a card processor', async () => {
    const { app, ann, familyPath, content } = await createUnpaidOrder();
    app.context.commerce.payments = null;

    expect((await ann.get('/api/shop')).body.isOrderingAvailable).toBe(false);
    expect((await ann.post(`${familyPath}/orders`, { content, address: ADDRESS })).body.code).toBe(
      'ORDERING_UNAVAILABLE',
    );
  });
});

describe('operator commands', () => {
  it('lists a paid order', async () => {
    const { app, order } = await createPaidOrder();

    expect(await runCommand(app, 'list-orders')).toContain(`${order.id}\tpaid\tphotoBook`);
  });

  it('exports the print file as a PDF', async () => {
    const { app, order } = await createPaidOrder();

    const output = await runCommand(app, 'export-order', order.id, join(app.dataDirectory, 'export'));

    const [pdf] = output.split('\n').map((path) => readFileSync(path, 'utf8'));
    expect(pdf).toMatch(/^%PDF-/);
  });

  it('exports the address label', async () => {
    const { app, order } = await createPaidOrder();

    const output = await runCommand(app, 'export-order', order.id, join(app.dataDirectory, 'export'));

    const [, address] = output.split('\n').map((path) => readFileSync(path, 'utf8'));
    expect(address).toBe('Ann Hartley\n12 Linden Lane\nToronto M5V 2T6\nCanada\n');
  });

  it('returns the carrier’s tracking URL for a shipped order', async () => {
    const { app, order, getOrder } = await createPaidOrder();

    await runCommand(app, 'ship-order', order.id, 'UPS', '1Z', '999');

    expect(await getOrder()).toMatchObject({
      status: 'shipped',
      trackingUrl: 'https://www.ups.com/track?tracknum=1Z999',
    });
  });

  it('notifies the buyer of each step', async () => {
    const { app, ann, order } = await createPaidOrder();

    await runCommand(app, 'ship-order', order.id, 'other', '42');
    await runCommand(app, 'deliver-order', order.id);

    const kinds = (await ann.get('/api/notifications')).body.items.map(({ kind }) => kind);
    expect(kinds.slice(0, 3)).toEqual(['orderDelivered', 'orderShipped', 'orderPaid']);
  });

  it('refuses to ship an unpaid order', async () => {
    const { app, order } = await createUnpaidOrder();

    await expect(runCommand(app, 'ship-order', order.id, 'ups', '1Z999')).rejects.toThrow('is unpaid');
  });

  it('refunds an order that cannot be fulfilled', async () => {
    const { app, order, getOrder, payments } = await createPaidOrder();

    await runCommand(app, 'refund-order', order.id);

    expect((await getOrder()).status).toBe('cancelled');
    expect(payments.refundedChargeIds.size).toBe(1);
  });

  it('grants premium by email', async () => {
    const { app, ben } = await createPremiumFamily();

    await runCommand(app, 'grant-premium', ' Ben@Example.com', '10');

    expect((await ben.get('/api/account')).body.premiumUntil).toBe('2027-06-11T12:00:00.000Z');
  });
});
