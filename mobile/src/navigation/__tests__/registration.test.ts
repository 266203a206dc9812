import { readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import { ONBOARDING_SCREENS, SIGNED_OUT_SCREENS } from '../entryScreens';
import { FEATURES } from '../features';

const TAB_SCREENS = ['HomeScreen', 'TreeScreen', 'CalendarScreen', 'StoriesScreen', 'ConversationsScreen'];

it('registers every screen file as a tab or a route', () => {
  const screenNames = readdirSync(join(__dirname, '../../screens'), { recursive: true })
    .filter((path) => path.endsWith('Screen.tsx'))
    .map((path) => basename(path, '.tsx'));
  const registeredNames = [SIGNED_OUT_SCREENS, ONBOARDING_SCREENS, ...FEATURES.map(({ screens }) => screens)]
    .flatMap(Object.values)
    .map(({ name }) => name);

  expect(new Set([...registeredNames, ...TAB_SCREENS])).toEqual(new Set(screenNames));
});
