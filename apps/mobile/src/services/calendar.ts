import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { didSucceed } from './did-succeed';

export interface CalendarEvent {
  title: string;
  notes: string;
  startDate: Date;
  endDate: Date;
}

export interface CalendarService {
  /** Resolves to whether the system's form opened. Android never reveals whether it was saved. */
  openEventForm(event: CalendarEvent): Promise<boolean>;
}

const FIRST_IOS_VERSION_WITHOUT_PERMISSION = 17;

async function presentEventForm(event: CalendarEvent): Promise<void> {
  const needsPermission =
    Platform.OS === 'ios' &&
    Number.parseInt(Platform.Version, 10) < FIRST_IOS_VERSION_WITHOUT_PERMISSION;
  if (needsPermission && !(await requestCalendarPermissionsAsync()).granted) {
    throw new Error('Calendar permission was denied');
  }
  await createEventInCalendarAsync(event);
}

export const deviceCalendar: CalendarService = {
  openEventForm: (event) => didSucceed(presentEventForm(event)),
};
