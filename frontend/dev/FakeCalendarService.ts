import type { CalendarEvent, CalendarService } from '../src/services/types';

export class FakeCalendarService implements CalendarService {
  readonly events: CalendarEvent[] = [];

  addEvent = (event: CalendarEvent): Promise<'saved'> => {
    this.events.push(event);
    return Promise.resolve('saved');
  };
}
