import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { createFakeServices } from '../../../test/fakeServices';
import { createMember, SERVER_URL } from '../../../test/renderApp';
import { registerBackgroundTask } from '../../backgroundTask';
import { createRuntime } from '../../runtime';
import { createNotificationService } from '../notifications';

jest.mock('expo-notifications', () => {
  let lastResponse = null;
  return {
    AndroidImportance: {},
    SchedulableTriggerInputTypes: { DATE: 'date' },
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    getPermissionsAsync: jest.fn(),
    scheduleNotificationAsync: jest.fn(),
    cancelAllScheduledNotificationsAsync: jest.fn(),
    addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
    setLastResponse: (response) => (lastResponse = response),
    getLastNotificationResponse: () => lastResponse,
    clearLastNotificationResponse: () => (lastResponse = null),
  };
});
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  registerTaskAsync: jest.fn(async () => undefined),
  BackgroundTaskResult: { Success: 1, Failed: 2 },
}));

describe('the notification service', () => {
  it.each([
    [{ granted: true }, 'granted'],
    [{ granted: false, canAskAgain: true }, 'undetermined'],
    [{ granted: false, canAskAgain: false }, 'denied'],
  ])('maps the permission %j to %s', async (status, expectedPermission) => {
    Notifications.getPermissionsAsync.mockResolvedValue(status);

    expect(await createNotificationService().getPermission()).toBe(expectedPermission);
  });

  it('schedules a reminder for its date, with its link', async () => {
    const date = new Date(2030, 0, 1);

    await createNotificationService().replaceScheduled([
      { id: 'id', title: 'Title', body: '', link: 'linden://open/event/e', date },
    ]);

    expect(Notifications.scheduleNotificationAsync.mock.calls).toMatchObject([
      [{ content: { sound: true, data: { link: 'linden://open/event/e' } }, trigger: { type: 'date', date } }],
    ]);
  });

  it('leaves no reminder of an earlier list when two replacements overlap', async () => {
    const scheduledIds = new Set();
    Notifications.scheduleNotificationAsync.mockImplementation(async ({ identifier }) => scheduledIds.add(identifier));
    Notifications.cancelAllScheduledNotificationsAsync.mockImplementation(async () => scheduledIds.clear());
    const service = createNotificationService();

    await Promise.all([service.replaceScheduled([{ id: 'earlier' }]), service.replaceScheduled([{ id: 'later' }])]);

    expect([...scheduledIds]).toEqual(['later']);
  });

  it('allows sound in the foreground, without which Android shows no banner', async () => {
    createNotificationService();

    expect(await Notifications.setNotificationHandler.mock.lastCall[0].handleNotification()).toMatchObject({
      shouldPlaySound: true,
    });
  });

  it('returns the launch link from the first takeLaunchLink call only', () => {
    jest
      .requireMock('expo-notifications')
      .setLastResponse({ notification: { request: { content: { data: { link: 'linden://open/card/c' } } } } });
    const service = createNotificationService();

    expect([service.takeLaunchLink(), service.takeLaunchLink()]).toEqual(['linden://open/card/c', null]);
  });
});

describe('the background task', () => {
  it('presents the unread notifications of the stored session', async () => {
    const ann = await createMember('Ann');
    const ben = await createMember('Ben', { familyId: ann.familyId });
    const services = createFakeServices();
    await createRuntime(services, SERVER_URL).signIn(ann.token);
    await ben.api.post(`${ben.familyPath}/posts`, { text: 'Hello', audience: 'all' });
    await ben.api.get('/dev/push');
    registerBackgroundTask(createRuntime(services, SERVER_URL));

    const result = await TaskManager.defineTask.mock.calls[0][1]();

    expect(result).toBe(BackgroundTask.BackgroundTaskResult.Success);
    expect(services.notifications.present).toHaveBeenCalledWith(expect.objectContaining({ body: 'Hello' }));
  });
});
