import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../../test/interactions';
import { AUDIO_BYTES, VIDEO_BYTES } from '../../../../test/mediaFiles';
import { expoAudio, mediaDevice } from '../../../../test/mediaMocks';
import { createMember, renderApp } from '../../../../test/renderApp';

/** Creates Ann and Ben, and opens the card for Ben's birthday in three days. */
async function createOpenCard() {
  const ann = await createMember('Ann');
  const birthDate = `-${new Date(Date.now() + 3 * 86_400_000).toISOString().slice(4, 10)}`;
  const ben = await createMember('Ben', { familyId: ann.familyId, birthDate });
  const [{ id: cardId }] = (await ann.api.get(`${ann.familyPath}/cards`)).data.items;
  const listEntries = async () =>
    (await ann.api.get(`/api/cards/${cardId}`)).data.entries.filter(({ kind }) => kind !== 'assistant');
  return { ann, ben, cardId, listEntries };
}

async function openCard() {
  const card = await createOpenCard();
  return {
    ...card,
    ...(await renderApp({ member: card.ann, route: 'BirthdayCard', params: { cardId: card.cardId } })),
  };
}

describe('an open card', () => {
  it('saves a text entry', async () => {
    await openCard();

    await pressButton('Write');
    await userEvent.paste(await screen.findByLabelText('Your message'), 'Happy birthday, Ben');
    await pressButton('Add to the card');

    expect(await screen.findByRole('button', { name: 'From Ann. Options' })).toBeOnTheScreen();
  });

  it('saves a voice entry that stopped at the 120-second limit', async () => {
    const { services, listEntries } = await openCard();
    Object.assign(mediaDevice, { recordedUri: services.files.add(AUDIO_BYTES), recordedMillis: 120_000 });

    await pressButton('Voice');
    await pressButton('Start recording');
    await screen.findByRole('button', { name: 'Record again' });
    await pressButton('Add to the card');

    await waitFor(async () => expect(await listEntries()).toMatchObject([{ kind: 'voice' }]));
  });

  it('saves a video entry from the camera', async () => {
    const { services, listEntries } = await openCard();
    mediaDevice.recordedUri = services.files.add(VIDEO_BYTES);

    for (const name of ['Video', 'Record a video', 'Start recording', 'Stop recording']) await pressButton(name);
    await screen.findByRole('button', { name: 'Use another video' });
    await pressButton('Add to the card');

    await waitFor(async () => expect(await listEntries()).toMatchObject([{ kind: 'video' }]));
  });

  it('saves a video that is still recording when the entry is added', async () => {
    const { services, listEntries } = await openCard();
    mediaDevice.recordedUri = services.files.add(VIDEO_BYTES);

    for (const name of ['Video', 'Record a video', 'Start recording', 'Add to the card']) await pressButton(name);

    await waitFor(async () => expect(await listEntries()).toMatchObject([{ kind: 'video' }]));
  });

  it('keeps a running recording in the entry after a switch to Write', async () => {
    const { services, listEntries } = await openCard();
    Object.assign(mediaDevice, { recordedUri: services.files.add(AUDIO_BYTES), isRecording: true });
    for (const name of ['Voice', 'Start recording']) await pressButton(name);
    await screen.findByRole('button', { name: 'Stop recording' });

    await userEvent.press(screen.getByRole('radio', { name: 'Write' }));
    await userEvent.paste(await screen.findByLabelText('Your message'), 'A song');
    await pressButton('Add to the card');

    await waitFor(async () => expect(await listEntries()).toMatchObject([{ kind: 'voice', text: 'A song' }]));
  });

  it('sends one entry for a queued entry and its edit', async () => {
    const { services, listEntries } = await openCard();
    await pressButton('Write');
    await userEvent.paste(await screen.findByLabelText('Your message'), 'Hapy birthday');
    act(() => services.network.setOnline(false));
    for (const name of ['Add to the card', 'From Ann. Options', 'Edit']) await pressButton(name);
    fireEvent.changeText(await screen.findByLabelText('Your message'), 'Happy birthday');
    await pressButton('Save');

    act(() => services.network.setOnline(true));

    await waitFor(async () => expect(await listEntries()).toMatchObject([{ text: 'Happy birthday' }]));
  });

  it('shows another member’s new entry', async () => {
    const { ann, cardId } = await openCard();
    const cleo = await createMember('Cleo', { familyId: ann.familyId });
    await screen.findByRole('button', { name: 'Write' });

    await cleo.api.post(`/api/cards/${cardId}/entries`, { kind: 'text', text: 'Many happy returns' });

    expect(await screen.findByText('Many happy returns')).toBeOnTheScreen();
  });

  it('is paused once its recipient is reported dead', async () => {
    const { ann, ben } = await openCard();
    await screen.findByRole('button', { name: 'Write' });

    await ann.api.post(`/api/people/${ben.personId}/death-report`, { deathDate: '2025-01-01' });

    expect(await screen.findByText('Paused')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Write' })).toBeNull();
  });

  it('switches to the back camera', async () => {
    await openCard();

    for (const name of ['Video', 'Record a video', 'Switch camera']) await pressButton(name);

    expect(screen.UNSAFE_getByProps({ mode: 'video' }).props.facing).toBe('back');
  });

  it('offers a text entry when microphone permission is denied', async () => {
    await openCard();
    expoAudio.requestRecordingPermissionsAsync.mockResolvedValueOnce({ granted: false });

    for (const name of ['Voice', 'Start recording', 'Write a message instead']) await pressButton(name);

    expect(await screen.findByLabelText('Your message')).toBeOnTheScreen();
  });

  it('lets the author edit an entry', async () => {
    const { ann, cardId, listEntries } = await createOpenCard();
    await ann.api.post(`/api/cards/${cardId}/entries`, { kind: 'text', text: 'Hapy birthday' });
    await renderApp({ member: ann, route: 'BirthdayCard', params: { cardId } });

    await pressButton('From Ann. Options');
    await pressButton('Edit');
    fireEvent.changeText(await screen.findByLabelText('Your message'), 'Happy birthday');
    await pressButton('Save');

    await waitFor(async () => expect(await listEntries()).toMatchObject([{ text: 'Happy birthday' }]));
  });

  it('shares its guest link', async () => {
    const { services } = await openCard();
    services.sharing.shareText.mockResolvedValue(undefined);

    await pressButton('Invite friends');
    await pressButton('Share the link');

    expect(services.sharing.shareText).toHaveBeenCalledWith(expect.stringMatching(/card for Ben.*\/sign\//));
  });

  it('is listed under its recipient', async () => {
    const { ann, ben } = await createOpenCard();

    await renderApp({ member: ann, route: 'PersonCards', params: { personId: ben.personId } });

    expect(await screen.findByRole('button', { name: /^Birthday card, / })).toBeOnTheScreen();
  });
});

describe('a queued entry that is rejected after delivery', () => {
  it('becomes the draft of a message to the recipient', async () => {
    const { runtime, services, navigationRef } = await openCard();
    await pressButton('Write');
    await userEvent.paste(await screen.findByLabelText('Your message'), 'Sorry I’m late');
    act(() => services.network.setOnline(false));
    await pressButton('Add to the card');
    const { store } = runtime.writeQueue;
    act(() => void store.setState({ writes: [{ ...store.getState().writes[0], errorCode: 'CARD_CLOSED' }] }));
    act(() => services.network.setOnline(true));
    act(() => navigationRef.goBack());

    await pressButton('Send it to Ben as a message');

    expect(await screen.findByDisplayValue('Sorry I’m late')).toBeOnTheScreen();
  });
});

describe('a delivered card', () => {
  // The server's clock is shared between tests, so the delivered card is written to the query cache.
  async function openDeliveredCard(changes = {}) {
    const { ann, cardId } = await createOpenCard();
    await ann.api.post(`/api/cards/${cardId}/entries`, { kind: 'text', text: 'All my love' });
    const card = { ...(await ann.api.get(`/api/cards/${cardId}`)).data, status: 'delivered', ...changes };
    const app = await renderApp({ member: ann });
    await screen.findByText('Ben’s card is open');
    act(() => app.services.network.setOnline(false));
    app.runtime.queryClient.setQueryData(['getCard', { path: { cardId } }], card);
    act(() => app.navigationRef.navigate('BirthdayCard', { cardId }));
    return { ...app, cardId };
  }

  it('shows its entries after the envelope is pressed', async () => {
    await openDeliveredCard({ isForViewer: true });

    await pressButton('Open the card');
    fireEvent(await screen.findByTestId('pager'), 'layout', { nativeEvent: { layout: { width: 390, height: 500 } } });

    expect(await screen.findByText('All my love')).toBeOnTheScreen();
  });

  it('starts a keepsake order for the card', async () => {
    const { navigationRef, cardId } = await openDeliveredCard();

    await pressButton('Print it');

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'NewOrder',
      params: { product: 'card', sourceId: cardId },
    });
  });
});

describe('PersonCardsScreen', () => {
  it('navigates to EditPerson when birthDate is missing', async () => {
    const ann = await createMember('Ann');
    const { navigationRef } = await renderApp({
      member: ann,
      route: 'PersonCards',
      params: { personId: ann.personId },
    });

    await pressButton('Add the birthday');

    expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'EditPerson', params: { personId: ann.personId } });
  });
});
