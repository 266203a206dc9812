import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../../test/interactions';
import { createMember, renderApp } from '../../../../test/renderApp';

async function openOwnPost() {
  const ann = await createMember('Ann');
  const { data: post } = await ann.api.post(`${ann.familyPath}/posts`, { text: 'Hello', audience: 'all' });
  await ann.api.post(`/api/posts/${post.id}/comments`, { text: 'First thought' });
  await renderApp({ member: ann, route: 'PostDetail', params: { postId: post.id } });
  return { getPost: async () => (await ann.api.get(`/api/posts/${post.id}`)).data };
}

describe('PostDetailScreen', () => {
  it('adds a comment', async () => {
    await openOwnPost();

    await userEvent.paste(await screen.findByLabelText('Write a comment'), 'Second thought');
    await pressButton('Send comment');

    expect(await screen.findByText('2 comments')).toBeOnTheScreen();
  });

  it('edits a comment', async () => {
    await openOwnPost();

    await pressButton('Options for Ann’s comment');
    await pressButton('Edit comment');
    fireEvent.changeText(await screen.findByLabelText('Your comment'), 'Better thought');
    await pressButton('Save');

    expect(await screen.findByText('Better thought')).toBeOnTheScreen();
  });

  it('edits the post', async () => {
    const { getPost } = await openOwnPost();

    await pressButton('More options');
    await pressButton('Edit post');
    fireEvent.changeText(await screen.findByLabelText('What’s new?'), 'Hello again');
    await pressButton('Save');

    await waitFor(async () => expect((await getPost()).text).toBe('Hello again'));
  });

  it('deletes the post after a confirmation', async () => {
    await openOwnPost();

    await pressButton('More options');
    await pressButton('Delete post');
    await screen.findByText('Delete this post?');
    await pressButton('Delete post');

    expect(await screen.findByText('It starts with one photo')).toBeOnTheScreen();
  });

  it('leads back from a post that is gone', async () => {
    const { navigationRef } = await renderApp({
      member: await createMember('Ann'),
      route: 'PostDetail',
      params: { postId: 'deleted' },
    });

    await pressButton('Go back');

    expect(navigationRef.getCurrentRoute().name).toBe('Home');
  });

  it('says when the post is gone', async () => {
    await renderApp({ member: await createMember('Ann'), route: 'PostDetail', params: { postId: 'deleted' } });

    expect(await screen.findByText('This isn’t here any more')).toBeOnTheScreen();
  });
});
