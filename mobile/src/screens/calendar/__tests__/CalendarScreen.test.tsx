import { screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../../test/interactions';
import { createMember, renderApp } from '../../../../test/renderApp';
import { toCalendarDate } from '../../../utils/dates';
import { addCalendarDays } from '../../../utils/schedule';

const getDateInDays = (dayCount) => addCalendarDays(toCalendarDate(new Date()), dayCount);
const renderCalendar = (member) => renderApp({ member, route: 'Tabs', params: { screen: 'Calendar' } });

async function createUpcomingBirthday() {
  const ann = await createMember('Ann');
  const ben = await createMember('Ben', { familyId: ann.familyId, birthDate: `-${getDateInDays(3).slice(4)}` });
  return { ann, ben };
}

describe('CalendarScreen', () => {
  it('navigates from a birthday entry to its open BirthdayCard', async () => {
    const { ann } = await createUpcomingBirthday();
    const { navigationRef } = await renderCalendar(ann);

    await pressButton(/^Ben’s birthday, .* · card is open$/);

    expect(navigationRef.getCurrentRoute().name).toBe('BirthdayCard');
  });

  it('does not mention an open card to its recipient', async () => {
    const { ben } = await createUpcomingBirthday();
    const { runtime } = await renderCalendar(ben);

    await screen.findByRole('button', { name: /^Ben’s birthday, / });
    await waitFor(() => expect(runtime.queryClient.isFetching()).toBe(0));

    expect(screen.queryByText(/card is open/)).toBeNull();
  });

  it('renders "Tomorrow" instead of the next day’s date', async () => {
    const ann = await createMember('Ann');
    const date = getDateInDays(1);
    await ann.api.post(`${ann.familyPath}/trips`, { title: 'The zoo', startDate: date, endDate: date });

    await renderCalendar(ann);

    expect(await screen.findByRole('button', { name: 'The zoo, Tomorrow · 1 going' })).toBeOnTheScreen();
  });
});
