import { addDays, setHours, startOfHour } from 'date-fns';
import { TZDate } from '@date-fns/tz';
import { requestApi } from './api';
import { isServerExternal } from './environment';

/** Sets the server's clock to 14:00 in Chicago, within calling hours in every US zone. */
export default async function setServerClock() {
  if (isServerExternal) return;
  const time = startOfHour(setHours(addDays(TZDate.tz('America/Chicago'), 1), 14));
  await requestApi('PUT', '/dev/clock', { body: { time: new Date(time.getTime()).toISOString() } });
}
