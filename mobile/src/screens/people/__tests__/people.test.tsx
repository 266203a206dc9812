import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { setFontScale } from '../../../../test/fontScale';
import { createMember, renderApp } from '../../../../test/renderApp';

const pressButton = async (name) => userEvent.press((await screen.findAllByRole('button', { name })).at(-1));

async function addRelative(member, personId, relation, name) {
  const relative = { name, kind: 'placeholder' };
  return (await member.api.post(`/api/people/${personId}/relatives`, { relation, relative, coupleStatus: 'former' }))
    .data.id;
}

describe('the tree', () => {
  it('labels each row of the list with its relation', async () => {
    setFontScale(2);
    const ann = await createMember('Ann');
    await addRelative(ann, await addRelative(ann, ann.personId, 'parent', 'Pat'), 'partner', 'June');

    await renderApp({ member: ann, route: 'Tabs', params: { screen: 'Tree' } });

    expect(await screen.findByText('parent’s former partner')).toBeOnTheScreen();
  });

  it('opens as a list when the text is large', async () => {
    setFontScale(2);
    const ann = await createMember('Ann');

    await renderApp({ member: ann, route: 'Tabs', params: { screen: 'Tree' } });

    expect(await screen.findByRole('button', { name: 'Show as a chart' })).toBeOnTheScreen();
  });

  it('opens the action sheet of a pressed card', async () => {
    await renderApp({ member: await createMember('Ann'), route: 'Tabs', params: { screen: 'Tree' } });

    await pressButton('Ann, you');

    expect(await screen.findByRole('button', { name: 'View profile' })).toBeOnTheScreen();
  });

  it('renders suggestion cards for a person without relationships', async () => {
    await renderApp({ member: await createMember('Ann'), route: 'Tabs', params: { screen: 'Tree' } });

    await pressButton('Add a partner');

    expect(await screen.findByText('Who is your partner?')).toBeOnTheScreen();
  });

  it('renders no suggestion cards for a person with a relationship', async () => {
    const ann = await createMember('Ann');
    await addRelative(ann, ann.personId, 'parent', 'Pat');
    await renderApp({ member: ann, route: 'Tabs', params: { screen: 'Tree' } });

    await screen.findByRole('button', { name: 'Pat, parent' });
    expect(screen.queryByRole('button', { name: 'Add a partner' })).toBeNull();
  });

  it('names both people in the error for a relationship that would form a cycle', async () => {
    const ann = await createMember('Ann');
    await addRelative(ann, ann.personId, 'parent', 'Pat');
    await renderApp({ member: ann, route: 'AddRelative', params: { personId: ann.personId, relation: 'child' } });
    await userEvent.press(await screen.findByRole('radio', { name: 'Already in the tree' }));
    await pressButton(/^Person/);
    await userEvent.press(await screen.findByRole('radio', { name: /^Pat/ }));

    await pressButton('Add to the tree');

    expect(await screen.findByText(/Linking Pat and Ann/)).toBeOnTheScreen();
  });
});

describe('a profile', () => {
  it('shows the saved bio after an edit', async () => {
    const ann = await createMember('Ann');
    await renderApp({ member: ann, route: 'PersonProfile', params: { personId: ann.personId } });
    await pressButton('Edit');
    await userEvent.paste(await screen.findByLabelText('A few words'), 'Keeps bees');

    await pressButton('Save');

    expect(await screen.findByText('Keeps bees')).toBeOnTheScreen();
  });

  it('renders one sentence per relation step when the text is large', async () => {
    setFontScale(2);
    const ann = await createMember('Ann');
    const personId = await addRelative(ann, await addRelative(ann, ann.personId, 'parent', 'Pat'), 'parent', 'Rose');

    await renderApp({ member: ann, route: 'PersonProfile', params: { personId } });

    const steps = await screen.findAllByText(/ is .* parent$/);
    expect(steps.map((step) => step.props.children)).toEqual(['Pat is your parent', 'Rose is Pat’s parent']);
  });

  it('makes every relation step pressable except the open profile’s', async () => {
    setFontScale(2);
    const ann = await createMember('Ann');
    const personId = await addRelative(ann, await addRelative(ann, ann.personId, 'parent', 'Pat'), 'parent', 'Rose');

    await renderApp({ member: ann, route: 'PersonProfile', params: { personId } });

    expect(await screen.findByRole('button', { name: 'Pat is your parent' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Rose is Pat’s parent' })).toBeNull();
  });

  it('lets a second relative confirm a report of a death', async () => {
    const ann = await createMember('Ann');
    const ben = await createMember('Ben', { familyId: ann.familyId });
    const cora = await createMember('Cora', { familyId: ann.familyId });
    await ben.api.post(`/api/people/${ann.personId}/death-report`, { deathDate: '2024' });
    await renderApp({ member: cora, route: 'PersonProfile', params: { personId: ann.personId } });

    await pressButton('Confirm');
    await screen.findByText('Has Ann died?');
    await pressButton('Confirm');

    await waitFor(() => expect(screen.queryByText(/Another relative needs to confirm it/)).not.toBeOnTheScreen());
  });

  it('lets the holder cancel a report of their death with one tap', async () => {
    const ann = await createMember('Ann');
    const ben = await createMember('Ben', { familyId: ann.familyId });
    await ben.api.post(`/api/people/${ann.personId}/death-report`, { deathDate: '2024' });
    await renderApp({ member: ann, route: 'PersonProfile', params: { personId: ann.personId } });

    await pressButton('I’m here. Cancel the report');

    await waitFor(() => expect(screen.queryByText('Is this a mistake?')).not.toBeOnTheScreen());
  });
});
