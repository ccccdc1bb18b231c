import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { deviceCalendar } from './calendar';

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(async () => ({ action: 'done' })),
  requestCalendarPermissionsAsync: jest.fn(async () => ({ granted: false })),
}));

const EVENT = {
  title: 'Tender closes',
  notes: 'T-1',
  startDate: new Date(0),
  endDate: new Date(1),
};
const setSystemVersion = (version) =>
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

it('opens the form without a permission on a recent system', async () => {
  setSystemVersion('17.0');
  await deviceCalendar.openEventForm(EVENT);
  expect(createEventInCalendarAsync).toHaveBeenCalledWith(EVENT);
  expect(requestCalendarPermissionsAsync).not.toHaveBeenCalled();
});

it('needs the permission only on iOS 16', async () => {
  setSystemVersion('16.4');
  expect(await deviceCalendar.openEventForm(EVENT)).toBe(Platform.OS === 'android');
});

it('resolves to false when there is no calendar app', async () => {
  setSystemVersion('17.0');
  createEventInCalendarAsync.mockRejectedValueOnce(new Error('No Activity found'));
  expect(await deviceCalendar.openEventForm(EVENT)).toBe(false);
});
