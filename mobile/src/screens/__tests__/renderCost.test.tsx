import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { createMember, renderApp, waitUntilSynchronized } from '../../../test/renderApp';

const ROW_PATTERN = /^Row \d+$/;
const MOUNTED_ROW_LIMIT = 60;
const mockRenderedTexts = [];

// Records the text of every `Text` render, to identify the rows that rendered.
jest.mock('../../components/ui/Text', () => {
  const { Text } = jest.requireActual('../../components/ui/Text');
  return {
    Text(props) {
      mockRenderedTexts.push(
        [props.children]
          .flat(2)
          .filter((child) => typeof child === 'string')
          .join(''),
      );
      return Text(props);
    },
  };
});

async function listRowsRenderedBy(runtime, action) {
  await waitUntilSynchronized(runtime);
  mockRenderedTexts.length = 0;
  await action();
  return [...new Set(mockRenderedTexts.filter((text) => ROW_PATTERN.test(text)))];
}

/** Replaces the one loaded item of a paged query with `count` copies, as if the user had scrolled that far. */
async function loadCopies(runtime, operationId, count) {
  await screen.findAllByText('Row 0');
  await waitUntilSynchronized(runtime);
  runtime.queryClient.setQueriesData(
    { queryKey: [operationId], type: 'active' },
    ({
      pages: [
        {
          items: [item],
        },
      ],
      pageParams,
    }) => {
      const copies = Array.from({ length: count - 1 }, (_item, index) => ({
        ...item,
        id: `copy-${index}`,
        clientId: null,
        text: `Row ${index + 1}`,
      }));
      return { pageParams, pages: [{ items: [item, ...copies], nextCursor: null }] };
    },
  );
  await waitFor(() => expect(screen.getAllByText(ROW_PATTERN).length).toBeGreaterThan(2));
}

async function renderLongFeed() {
  const ann = await createMember('Ann');
  await ann.api.post(`${ann.familyPath}/posts`, { text: 'Row 0', audience: 'all' });
  const { runtime } = await renderApp({ member: ann });
  await loadCopies(runtime, 'listPosts', 2000);
  return runtime;
}

async function renderLongThread() {
  const ann = await createMember('Ann');
  const conversationId = (await ann.api.get(`${ann.familyPath}/conversations`)).data.items[0].id;
  await ann.api.post(`/api/conversations/${conversationId}/messages`, { text: 'Row 0' });
  const { runtime, navigationRef } = await renderApp({ member: ann });
  act(() => navigationRef.navigate('Conversation', { conversationId }));
  await loadCopies(runtime, 'listMessages', 5000);
  return runtime;
}

describe('with 2,000 posts loaded', () => {
  it('mounts only the rows near the viewport', async () => {
    await renderLongFeed();

    expect(screen.getAllByText(ROW_PATTERN).length).toBeLessThan(MOUNTED_ROW_LIMIT);
  });

  it('does not re-render other rows after a like', async () => {
    const runtime = await renderLongFeed();

    const rows = await listRowsRenderedBy(runtime, async () => {
      await userEvent.press(screen.getAllByRole('button', { name: /^Like/ })[0]);
      await screen.findByRole('button', { name: 'Remove your like' });
    });

    expect(rows.filter((row) => row !== 'Row 0')).toEqual([]);
  });
});

describe('with 5,000 messages loaded', () => {
  it('mounts only the rows near the viewport', async () => {
    await renderLongThread();

    expect(screen.getAllByText(ROW_PATTERN).length).toBeLessThan(MOUNTED_ROW_LIMIT);
  });

  it('does not re-render a row after a keystroke', async () => {
    const runtime = await renderLongThread();

    expect(await listRowsRenderedBy(runtime, () => userEvent.type(screen.getByLabelText('Message'), 'Hi'))).toEqual([]);
  });
});

describe('with 3,000 people loaded', () => {
  it('mounts only the cards nearest the focus', async () => {
    const { runtime } = await renderApp({
      member: await createMember('Ann'),
      route: 'Tabs',
      params: { screen: 'Tree' },
    });
    await waitFor(() => expect(runtime.queryClient.getQueriesData({ queryKey: ['getTree'] })[0][1]).toBeDefined());
    await waitUntilSynchronized(runtime);

    runtime.queryClient.setQueriesData({ queryKey: ['getTree'] }, ({ people: [me] }) => {
      const ancestors = Array.from({ length: 2999 }, (_item, index) => ({
        ...me,
        id: `person-${index}`,
        name: 'Ancestor',
        kind: 'placeholder',
        userId: null,
        relation: 'relative',
      }));
      const people = [me, ...ancestors];
      const relationships = ancestors.map(({ id }, index) => ({
        id,
        type: 'parent',
        fromPersonId: id,
        toPersonId: people[Math.floor(index / 2)].id,
        coupleStatus: null,
      }));
      return { people, relationships };
    });

    expect((await screen.findAllByText('Ancestor')).length).toBeLessThan(200);
  });
});
