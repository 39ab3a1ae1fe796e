import type { Notice } from '@rackside/domain/coaching';

import { formatComingDay } from './format';
import { i18n } from './index';

/** "Your coach moved Lower A to Friday" */
export function describeNotice({ kind, subject, date, count }: Notice, coachName?: string): string {
  return i18n.t(`coach.notice.${kind}`, {
    coach: coachName ?? i18n.t('coach.notice.yourCoach'),
    subject: subject || i18n.t('coach.notice.yourSession'),
    day: date && formatComingDay(date),
    count,
  });
}
