import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CoachCode } from '@/components/coaching';
import { Card, Screen, Select } from '@/components/ui';
import { useRepositories } from '@/hooks/useRepositories';
import { useRows } from '@/hooks/useRows';
import { useUser } from '@/hooks/useUser';

const NO_PROGRAM = 'none';

export function ShareCodeScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const { users } = useRepositories();
  const { data: programs = [] } = useRows('programs', user.id);
  const welcome = programs.find(({ id }) => id === user.welcomeProgramId);

  return (
    <Screen back title={t('coach.shareCode.title')} subtitle={t('coach.shareCode.subtitle')}>
      <CoachCode />
      <Card>
        <Select
          label={t('coach.shareCode.welcome')}
          hint={t(
            programs.length > 0 ? 'coach.shareCode.welcomeHint' : 'coach.shareCode.noPrograms',
          )}
          options={[
            { value: NO_PROGRAM, label: t('coach.shareCode.noWelcome') },
            ...programs.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={welcome?.id ?? NO_PROGRAM}
          onChange={(id) => users.update(user, { welcomeProgramId: id === NO_PROGRAM ? null : id })}
        />
      </Card>
    </Screen>
  );
}
