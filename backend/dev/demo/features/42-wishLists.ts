import { giftInputSchema, newWishListSchema, wishItemInputSchema } from '../../../src/schemas/wishLists.js';
import { claimGift } from '../../../src/services/wishLists/claims.js';
import { createGiftIdea, setGiftIdeaGiven } from '../../../src/services/wishLists/giftIdeas.js';
import { createWishItem, sendThanks } from '../../../src/services/wishLists/wishItems.js';
import { createWishList } from '../../../src/services/wishLists/wishLists.js';
import type { DevUser } from '../../users.js';
import type { DemoSeed } from '../demo.js';

const seedWishLists: DemoSeed = async ({ context, familyId, members, profileIds, uploadPhoto, runInPast }) => {
  const { emma, daniel, helen, walter, claire } = members;

  /** Returns the ids of the items. */
  function addList(author: DevUser, details: object, items: object[]): string[] {
    const list = createWishList(context, author.userId, familyId, newWishListSchema.parse(details));
    return items.map((item) => createWishItem(context, author.userId, list.id, wishItemInputSchema.parse(item)).id);
  }

  function addClaim(claimer: DevUser, id = ''): void {
    claimGift(context, claimer.userId, { type: 'wishItem', id });
  }

  const walterItems = [
    {
      title: 'A day’s boat hire',
      priceCents: 8000,
      link: 'https://lakeside.example/hire',
      photoMediaId: await uploadPhoto(walter, 'sailboat'),
    },
    { title: 'Tulip bulbs', note: 'Orange, if possible', photoMediaId: await uploadPhoto(walter, 'garden-tulips') },
    { title: 'Cast-iron skillet', priceCents: 3500, photoMediaId: await uploadPhoto(walter, 'skillet-meal') },
  ];
  const emmaItems = [
    { title: 'A proper picnic basket', priceCents: 4500, photoMediaId: await uploadPhoto(emma, 'picnic-basket') },
    { title: 'Watercolour paper', note: 'Cold pressed, any size' },
    { title: 'Wool socks', priceCents: 1800 },
  ];

  await runInPast(6 * 24, () => {
    const [boatId, , skilletId] = addList(walter, { title: 'Walter’s birthday', isForBirthday: true }, walterItems);
    addClaim(emma, boatId);
    addClaim(helen, skilletId);
    const idea = giftInputSchema.parse({ title: 'Frame the old regatta photo' });
    createGiftIdea(context, claire.userId, familyId, { ...idea, personId: walter.personId });

    const kite = { ...giftInputSchema.parse({ title: 'A box kite' }), personId: profileIds.lily };
    const kiteId = createGiftIdea(context, helen.userId, familyId, kite).id;
    claimGift(context, emma.userId, { type: 'giftIdea', id: kiteId });
    setGiftIdeaGiven(context, emma.userId, kiteId, true);

    const [basketId, , socksId = ''] = addList(emma, { title: 'Little things' }, emmaItems);
    addClaim(daniel, basketId);
    addClaim(claire, socksId);
    sendThanks(context, emma.userId, socksId, 'I haven’t taken them off since!');

    const lilyItems = [{ title: 'Roller skates', note: 'Size 3', priceCents: 5500 }, { title: 'A book about owls' }];
    addList(emma, { title: 'Lily turns nine', personId: profileIds.lily, isForBirthday: true }, lilyItems);

    const [glovesId = ''] = addList(helen, { title: 'For the garden' }, [
      { title: 'Gardening gloves' },
      { title: 'Sweet pea seeds' },
    ]);
    addClaim(emma, glovesId);
    sendThanks(context, helen.userId, glovesId, 'Just the right size. Thank you, whoever you are!');
  });
};

export default seedWishLists;
