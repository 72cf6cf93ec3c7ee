import { chooseDefaultRegion } from '@tracker/core/account';
import { isTimeZone } from '@tracker/core/common';
import { getCalendars, getLocales } from 'expo-localization';

export function getDeviceRegion(): string {
  return chooseDefaultRegion(getLocales().map((locale) => locale.regionCode));
}

/** Undefined when the device reports no IANA name. */
export function getDeviceTimeZone(): string | undefined {
  const { timeZone } = getCalendars()[0];
  return timeZone && isTimeZone(timeZone) ? timeZone : undefined;
}
