import { clock } from '@/device/clock';
import { createHolidaySource, NAGER_DATE } from '@/device/holidaySource';
import { phoneRegion } from '@/device/region';
import type { HolidayPorts } from './holidays';

/** Apart from the other real parts, so that tasks that run with no screen have no way online. */
export const holidayPorts: HolidayPorts = {
  source: createHolidaySource(NAGER_DATE, clock),
  region: phoneRegion,
};
