import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../../test/interactions';
import { AUDIO_BYTES } from '../../../../test/mediaFiles';
import { mediaDevice } from '../../../../test/mediaMocks';
import { createMember, renderApp } from '../../../../test/renderApp';
import { ApiError } from '../../../api/errors';

const promptId = 'childhood-kitchen';

async function openEditor() {
  const ann = await createMember('Ann');
  const app = await renderApp({ member: ann, route: 'Prompt', params: { promptId } });
  await screen.findByText('What did your childhood kitchen smell like?');
  await pressButton('Write your answer');
  return { ...app, listAnswers: async () => (await ann.api.get(`${ann.familyPath}/answers`)).data.items };
}

async function startRecording({ services }) {
  Object.assign(mediaDevice, { recordedUri: services.files.add(AUDIO_BYTES), isRecording: true });
  await pressButton('Start recording');
  await screen.findByRole('button', { name: 'Stop recording' });
}

describe('a running recording', () => {
  it('is saved with the answer', async () => {
    const app = await openEditor();
    await startRecording(app);

    await pressButton('Save answer');

    await waitFor(async () => expect(await app.listAnswers()).toMatchObject([{ media: [{ kind: 'audio' }] }]));
  });

  it('is in the draft after Back', async () => {
    const app = await openEditor();
    await startRecording(app);

    await pressButton('Back');
    await waitFor(() => expect(app.navigationRef.getCurrentRoute().name).toBe('Prompt'));
    await pressButton('Write your answer');

    expect(await screen.findByRole('button', { name: 'Record again' })).toBeOnTheScreen();
  });
});

describe('an answer that is written offline', () => {
  async function queueAnswer() {
    const app = await openEditor();
    await userEvent.paste(await screen.findByLabelText('Your answer'), 'Bread');
    act(() => app.services.network.setOnline(false));
    await pressButton('Save answer');
    await screen.findByRole('button', { name: 'Edit your answer' });
    return app;
  }

  it('is edited, not repeated, by a second visit to the editor', async () => {
    const { services, listAnswers } = await queueAnswer();
    await pressButton('Edit your answer');
    await userEvent.paste(await screen.findByDisplayValue('Bread'), 'Rye bread');
    await pressButton('Save answer');

    act(() => services.network.setOnline(true));

    await waitFor(async () => expect(await listAnswers()).toMatchObject([{ text: 'Rye bread' }]));
  });

  it('is not listed for another subject', async () => {
    const { navigationRef } = await queueAnswer();

    act(() => navigationRef.setParams({ subjectPersonId: 'another-person' }));

    await screen.findByRole('button', { name: 'Write your answer' });
    expect(screen.queryByText('Bread')).toBeNull();
  });
});

describe('a queued answer whose lists were never loaded', () => {
  it('is offered for editing while the requests fail', async () => {
    const ann = await createMember('Ann');
    const { runtime, navigationRef } = await renderApp({ member: ann });
    const callApi = runtime.api.call;
    jest
      .spyOn(runtime.api, 'call')
      .mockImplementation((operationId, ...rest) =>
        ['listAnswers', 'createAnswer'].includes(operationId)
          ? Promise.reject(new ApiError('INTERNAL_ERROR', 'The server failed.', 500))
          : callApi(operationId, ...rest),
      );
    act(() => navigationRef.navigate('Prompt', { promptId }));
    await pressButton('Write your answer');
    await userEvent.paste(await screen.findByLabelText('Your answer'), 'Bread');

    await pressButton('Save answer');

    expect(await screen.findByRole('button', { name: 'Edit your answer' })).toBeOnTheScreen();
  });
});

describe('the answer editor', () => {
  it('counts 5,000 emoji as within the limit', async () => {
    await openEditor();

    await userEvent.paste(await screen.findByLabelText('Your answer'), '😀'.repeat(5000));

    expect(screen.getByRole('button', { name: 'Save answer' })).toBeEnabled();
  });

  it('restores the draft after leaving the screen', async () => {
    const { navigationRef } = await openEditor();
    await userEvent.paste(await screen.findByLabelText('Your answer'), 'Bread');

    act(() => navigationRef.goBack());
    await pressButton('Write your answer');

    expect(await screen.findByLabelText('Your answer')).toHaveDisplayValue('Bread');
  });
});

describe('a chapter in review', () => {
  async function startReview() {
    const ann = await createMember('Ann');
    const ben = await createMember('Ben', { familyId: ann.familyId });
    for (const [id, text] of [
      [promptId, 'Bread'],
      ['work-first-job', 'Ribbons'],
    ]) {
      await ann.api.post(`${ann.familyPath}/answers`, { promptId: id, subjectPersonId: ann.personId, text });
    }
    const biographyPath = `/api/people/${ann.personId}/biography`;
    const { data: biography } = await ann.api.post(`${biographyPath}/review`, {});
    const reviewChapter = (member, review) =>
      member.api.put(`${biographyPath}/chapters/childhood/review`, {
        revision: biography.chapters[0].revision,
        ...review,
      });
    const approveChapter = (member) => reviewChapter(member, { decision: 'approved' });
    const openChapter = (member) =>
      renderApp({ member, route: 'BiographyChapter', params: { personId: ann.personId, theme: 'childhood' } });
    return { ann, ben, reviewChapter, approveChapter, openChapter };
  }

  it('navigates to the next chapter without an approval', async () => {
    const { ben, openChapter } = await startReview();
    await openChapter(ben);

    await pressButton('Next chapter');

    expect(await screen.findByText('Ribbons')).toBeOnTheScreen();
  });

  it('clears its flag when the subject accepts it unchanged', async () => {
    const { ann, ben, reviewChapter, openChapter } = await startReview();
    await reviewChapter(ben, { decision: 'flagged', note: 'It was cake' });
    await openChapter(ann);

    await pressButton('Keep it as it is');

    await waitFor(() => expect(screen.queryByText('It was cake')).not.toBeOnTheScreen());
  });

  it('can be flagged after the whole biography is approved', async () => {
    const { ann, ben, approveChapter, openChapter } = await startReview();
    for (const member of [ann, ben]) {
      await approveChapter(member);
      await member.api.put(`/api/people/${ann.personId}/biography/chapters/work/review`, {
        revision: 1,
        decision: 'approved',
      });
    }
    await openChapter(await createMember('Cora', { familyId: ann.familyId }));

    await pressButton('Flag');
    await userEvent.paste(await screen.findByLabelText('What should change?'), 'It was cake');
    await pressButton('Send the note');

    expect(await screen.findByText('This chapter was flagged')).toBeOnTheScreen();
  });

  it('renders no Approve button once it is approved', async () => {
    const { ann, ben, approveChapter, openChapter } = await startReview();
    await approveChapter(ann);
    await approveChapter(ben);

    await openChapter(await createMember('Cora', { familyId: ann.familyId }));

    await screen.findByText(/^Approved by (Ann and Ben|Ben and Ann)\.$/);
    expect(screen.queryByRole('button', { name: 'Approve chapter' })).toBeNull();
  });
});

describe('the chapter editor', () => {
  it('adds an offered answer to the chapter', async () => {
    const ann = await createMember('Ann');
    const addAnswer = (id, text) =>
      ann.api.post(`${ann.familyPath}/answers`, { promptId: id, subjectPersonId: ann.personId, text });
    await addAnswer(promptId, 'Bread');
    await ann.api.post(`/api/people/${ann.personId}/biography/review`, {});
    await addAnswer('childhood-games', 'Marbles');
    await renderApp({ member: ann, route: 'BiographyChapter', params: { personId: ann.personId, theme: 'childhood' } });
    await pressButton('See 1 new or changed answer');

    await userEvent.press(await screen.findByRole('switch', { name: /^Until dark/ }));
    await pressButton('Save');

    expect(await screen.findByText('Marbles')).toBeOnTheScreen();
  });

  /** Ann changes the text of Ben's answer about her, and does not save it. */
  async function editSection() {
    const ann = await createMember('Ann');
    const ben = await createMember('Ben', { familyId: ann.familyId });
    const input = { promptId, subjectPersonId: ann.personId, text: 'Bread and gin' };
    const { data: answer } = await ben.api.post(`${ann.familyPath}/answers`, input);
    const params = { personId: ann.personId, theme: 'childhood' };
    const app = await renderApp({ member: ann, route: 'BiographyChapter', params });
    await pressButton('Edit');
    await userEvent.paste(await screen.findByDisplayValue('Bread and gin'), 'Rye bread and gin');
    return { ...app, editAnswer: (text) => ben.api.patch(`/api/answers/${answer.id}`, { text }) };
  }

  it('restores the text after a failed save and Back', async () => {
    const { services } = await editSection();
    act(() => services.network.setOnline(false));
    await pressButton('Save');

    await pressButton('Back');
    await pressButton('Edit');

    expect(await screen.findByDisplayValue('Rye bread and gin')).toBeOnTheScreen();
  });

  it('keeps no draft after a save', async () => {
    const { runtime } = await editSection();

    await pressButton('Save');

    await screen.findByText('Rye bread and gin');
    expect(runtime.drafts.getState().drafts).toEqual({});
  });

  it('shows the typed text beside a text that changed meanwhile', async () => {
    const { editAnswer } = await editSection();
    await editAnswer('Bread');
    await pressButton('Save');

    await pressButton('Show the new text beside mine');

    expect(await screen.findByDisplayValue('Bread')).toBeOnTheScreen();
    expect(screen.getByText('Rye bread and gin')).toBeOnTheScreen();
  });
});
