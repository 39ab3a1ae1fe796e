import { daysBetween, localDay } from '@rackside/domain/calendar';
import type { Notice } from '@rackside/domain/coaching';

import { formatDay } from './format';
import { i18n } from './index';

/** "Your coach moved Lower A to Friday". A day within the coming week goes by its name alone. */
export function describeNotice({ kind, subject, date, count }: Notice, coachName?: string): string {
  const daysAhead = date ? daysBetween(localDay(new Date()), date) : -1;
  return i18n.t(`coach.notice.${kind}`, {
    coach: coachName ?? i18n.t('coach.notice.yourCoach'),
    subject: subject || i18n.t('coach.notice.yourSession'),
    day: date && formatDay(date, daysAhead >= 0 && daysAhead < 7 ? 'weekday' : 'full'),
    count,
  });
}
