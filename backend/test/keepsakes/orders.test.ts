import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { commerceCommands } from '../../src/cli/commerceCommands.js';
import { removeMedia } from '../../src/services/media/cleanup.js';
import { createOpenCard, DELIVERS_AT, signCard } from '../cards/support.js';
import { AFTER_PREMIUM_END, createPremiumFamily, postPhoto } from '../premium/support.js';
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

  it('leaves out the photo of a deleted post, and returns it in unavailablePhotoIds', async () => {
    const { app, ann } = await createPremiumFamily();
    const [deleted, kept] = [await postPhoto(app, ann), await postPhoto(app, ann)];
    await ann.delete(`/api/posts/${deleted.postId}`);

    const preview = await fetchPreview(ann, {
      source: 'photos',
      title: 'Summer',
      mediaIds: [deleted.mediaId, kept.mediaId],
    });

    expect(preview).toMatchObject({ unavailablePhotoIds: [deleted.mediaId], printedPageCount: 2 });
  });

  it('previews as many pages as a card prints', async () => {
    const { app, ann, ben, card, familyPath } = await createOpenCard();
    for (const member of [ann, ben, ann])
      await signCard(member, card, { text: 'Thank you for every Saturday. '.repeat(66) });
    await app.setTime(DELIVERS_AT);
    const content = { source: 'card', cardId: card.id };
    const { body: order } = await ann.post(`${familyPath}/orders`, { content, address: ADDRESS });

    const { pages } = await fetchPreview(ann, content);

    expect((await ann.get(`/api/orders/${order.id}/pdf`)).body.match(/\/Type \/Page\n/g)).toHaveLength(pages.length);
    expect(pages.filter(({ items }) => items?.length === 0)).toEqual([]);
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

  it('removes the print file of a refunded order', async () => {
    const { app, order } = await createPaidOrder();

    await runCommand(app, 'refund-order', order.id);

    expect(existsSync(app.mediaStorage.getPath(order.id, 'print.pdf'))).toBe(false);
  });

  it('leaves a deleted photo out of an unpaid order’s PDF', async () => {
    const { app, ann, ben, familyPath, content } = await createUnpaidOrder();
    const { mediaId, postId } = await postPhoto(app, ben);
    const input = { content: { ...content, mediaIds: [...content.mediaIds, mediaId] }, address: ADDRESS };
    const { body: order } = await ann.post(`${familyPath}/orders`, input);
    const countImages = async () =>
      (await ann.get(`/api/orders/${order.id}/pdf`)).body.match(/\/Subtype \/Image/g).length;
    const earlierCount = await countImages();

    await ben.delete(`/api/posts/${postId}`);

    expect([earlierCount, await countImages()]).toEqual([3, 2]);
  });

  it('refuses a checkout once the content is deleted', async () => {
    const { app, ann, orderPath, content } = await createUnpaidOrder();

    await removeMedia(app.context, content.mediaIds[0]);

    expect((await ann.post(`${orderPath}/checkout`)).body.code).toBe('ORDER_CONTENT_UNAVAILABLE');
  });

  it('refunds an order whose content is deleted during the checkout', async () => {
    const { app, content, startCheckout, sendWebhook, getOrder, payments } = await createUnpaidOrder();
    const checkoutId = await startCheckout();
    await removeMedia(app.context, content.mediaIds[0]);

    await sendWebhook(checkoutId);

    expect([(await getOrder()).status, payments.refundedChargeIds.size]).toEqual(['cancelled', 1]);
  });

  it('prints a yearbook that is paid for after premium lapses', async () => {
    const { app, ann, familyPath } = await createPremiumFamily();
    await app.setTime('2027-06-30T12:00:00.000Z');
    const { body: order } = await ann.post(`${familyPath}/orders`, {
      content: { source: 'yearbook', year: 2027 },
      address: ADDRESS,
    });

    await app.setTime(AFTER_PREMIUM_END);

    expect((await ann.post(`/api/orders/${order.id}/checkout`)).status).toBe(200);
  });

  it('keeps the total of a cancelled order when premium lapses', async () => {
    const { app, ann, orderPath, getOrder } = await createUnpaidOrder();
    await ann.post(`${orderPath}/cancel`);

    await app.setTime(AFTER_PREMIUM_END);

    expect((await getOrder()).totalCents).toBe(4500);
  });

  it.each([
    ['Canada', 400],
    ['usa', 400],
    ['hong kong', 200],
    ['U.A.E.', 200],
  ])('answers an empty postalCode for "%s" with %i', async (country, expectedStatus) => {
    const { ann, familyPath, content } = await createUnpaidOrder();

    const { status } = await ann.post(`${familyPath}/orders`, {
      content,
      address: { ...ADDRESS, postalCode: '', country },
    });

    expect(status).toBe(expectedStatus);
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
