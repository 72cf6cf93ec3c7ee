export { CalendarScreen as default } from '../../features/calendar/index.ts';
