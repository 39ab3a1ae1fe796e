import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, EmptyState, ListCard, ListRow, Loaded, Screen } from '@/components/ui';
import { useRows } from '@/hooks/useRows';
import { useUser } from '@/hooks/useUser';

import { NewProgramSheet } from './NewProgramSheet';
import { ProgramCard } from './ProgramCard';

export function ProgramsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useRows('programs', useUser().id);
  const [isCreating, setCreating] = useState(false);
  const programs = [...(query.data ?? [])].sort((a, b) => a.name.localeCompare(b.name));
  const names = programs.map(({ name }) => name);

  return (
    <Screen
      title={t('programs.title')}
      subtitle={programs.length > 0 ? t('programs.count', { count: programs.length }) : undefined}
      actions={
        <Button
          size="sm"
          icon="add"
          label={t('routines.newShort')}
          aria-label={t('programs.new')}
          onPress={() => setCreating(true)}
        />
      }
    >
      <Loaded query={query}>
        {() =>
          programs.length > 0 ? (
            programs.map((program) => (
              <ProgramCard key={program.id} program={program} takenNames={names} />
            ))
          ) : (
            <Card>
              <EmptyState
                icon="calendar-outline"
                title={t('programs.empty.title')}
                message={t('programs.empty.message')}
              >
                <Button
                  variant="strong"
                  label={t('programs.empty.action')}
                  onPress={() => setCreating(true)}
                />
              </EmptyState>
            </Card>
          )
        }
      </Loaded>
      <ListCard>
        <ListRow
          icon="albums-outline"
          title={t('programs.starters.title')}
          subtitle={t('programs.starters.forCoach')}
          onPress={() => router.push('/starter-programs')}
        />
      </ListCard>
      {isCreating && <NewProgramSheet onClose={() => setCreating(false)} />}
    </Screen>
  );
}
