import { tzOffset } from '@date-fns/tz';
import { addMinutes } from 'date-fns/addMinutes';

/** Returns the calendar date of the Date `time` in the IANA zone `timeZone`. */
export function getBusinessDate(time, timeZone) {
  return addMinutes(time, tzOffset(timeZone, time)).toISOString().slice(0, 10);
}
