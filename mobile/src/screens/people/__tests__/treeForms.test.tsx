import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../../test/interactions';
import { createMember, renderApp } from '../../../../test/renderApp';
import { describeDateProblem } from '../../../components/ui';
import { createI18n } from '../../../i18n';

async function addRelative(member, relation, relative) {
  const body = { relation, relative: { kind: 'placeholder', ...relative } };
  return (await member.api.post(`/api/people/${member.personId}/relatives`, body)).data;
}

const fetchProfile = async (member, personId) => (await member.api.get(`/api/people/${personId}`)).data;

describe('EditPerson', () => {
  it('keeps a birthday that was changed while the form was open', async () => {
    const ann = await createMember('Ann');
    const { id: personId } = await addRelative(ann, 'child', { name: 'Kit', kind: 'child', birthDate: '2020-01-01' });
    await renderApp({ member: ann, route: 'EditPerson', params: { personId } });
    await userEvent.paste(await screen.findByLabelText('A few words'), 'Swims');
    await ann.api.patch(`/api/people/${personId}`, { birthDate: '2020-02-02' });

    await pressButton('Save');

    await waitFor(async () =>
      expect(await fetchProfile(ann, personId)).toMatchObject({ bio: 'Swims', birthDate: '2020-02-02' }),
    );
  });

  it('warns before a child becomes a placeholder', async () => {
    const ann = await createMember('Ann');
    const { id: personId } = await addRelative(ann, 'child', { name: 'Kit', kind: 'child' });
    await renderApp({ member: ann, route: 'EditPerson', params: { personId } });

    await pressButton(/^Kind of profile/);
    await userEvent.press(await screen.findByRole('radio', { name: /^A name in the tree/ }));

    expect(await screen.findByText(/You will stop looking after Kit/)).toBeOnTheScreen();
  });
});

describe('AddRelative', () => {
  it('unticks a partner who becomes a former partner while the form is open', async () => {
    const ann = await createMember('Ann');
    const { relatives } = await addRelative(ann, 'partner', { name: 'Sam' });
    await renderApp({ member: ann, route: 'AddRelative', params: { personId: ann.personId, relation: 'child' } });
    await screen.findByRole('checkbox', { name: 'Sam', checked: true });

    await ann.api.patch(`/api/relationships/${relatives[0].relationship.id}`, { coupleStatus: 'former' });

    expect(await screen.findByRole('checkbox', { name: 'Sam', checked: false })).toBeOnTheScreen();
  });
});

describe('NewProfile', () => {
  it('links a child to the ticked parent', async () => {
    const ann = await createMember('Ann');
    await renderApp({ member: ann, route: 'NewProfile', params: { kind: 'child' } });
    await userEvent.paste(await screen.findByLabelText('Full name'), 'Kit');

    await pressButton('Create profile');

    expect(await screen.findByText('Your child')).toBeOnTheScreen();
  });
});

describe('describeDateProblem', () => {
  const { t } = createI18n();

  it.each([
    ['1960-02-31', 'February doesn’t have that day. Check the day and the year.'],
    ['2085', 'That date is in the future.'],
    [`${new Date().getFullYear() + 1}-01-01`, 'That date is in the future.'],
    ['1960-00-14', 'Check this date. It needs a month and day, a year, or all three.'],
    ['--02-29', undefined],
  ])('maps %s to %s', (date, expectedMessage) => {
    expect(describeDateProblem(t, date)).toBe(expectedMessage);
  });
});
