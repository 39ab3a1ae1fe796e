import { formatFor, type Format } from '@/i18n/format';

import { useUser } from './useUser';

/** Dates, numbers and weights in the device's locale and the signed-in user's unit. */
export function useFormat(): Format {
  return formatFor(useUser().units);
}
