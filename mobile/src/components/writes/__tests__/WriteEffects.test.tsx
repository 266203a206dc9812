import { act, screen } from '@testing-library/react-native';
import { createMember, renderApp } from '../../../../test/renderApp';
import { KeepAwake } from '../../media/KeepAwake';

describe('the screen lock', () => {
  it.each([
    ['is held off while a file is being sent', { write: 0.5 }, 1],
    ['is left alone while the file waits', {}, 0],
  ])('%s', async (_name, progress, expectedCount) => {
    const { runtime } = await renderApp({ member: await createMember('Ann') });

    act(
      () =>
        void runtime.writeQueue.store.setState({
          writes: [{ id: 'write', operationId: 'createPost', files: [{ id: 'file' }] }],
          progress,
        }),
    );

    expect(screen.UNSAFE_queryAllByType(KeepAwake)).toHaveLength(expectedCount);
  });
});
