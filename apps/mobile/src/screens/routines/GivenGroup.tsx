import type { GivenRoutines } from '@rackside/domain/program';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeRoutine, describeSlot } from '@/components/routine';
import { Icon, ListCard, ListRow, MenuButton } from '@/components/ui';
import { useCoachLinks } from '@/hooks/useCoachLinks';
import { useFormat } from '@/hooks/useFormat';

import type { RoutineActions } from './useRoutineActions';

type Props = { group: GivenRoutines; actions: RoutineActions };

function describeEntry({ routine, workout }: GivenRoutines['entries'][number]): string {
  const { week = null, dayIndex = null } = workout ?? {};
  return week === null || dayIndex === null
    ? describeRoutine(routine)
    : describeSlot({ week, dayIndex });
}

/** A program's routines, folded into one line until it is opened. */
export function GivenGroup({ group, actions }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { coachNameOf } = useCoachLinks();
  const [isOpen, setOpen] = useState(false);
  const { programName, assignedBy, entries, lastDate } = group;
  const [title = '', ...details] = [
    programName,
    assignedBy &&
      t('routines.fromCoach', { name: coachNameOf(assignedBy) ?? t('routines.yourCoach') }),
    t('routines.count', { count: entries.length }),
    programName && lastDate && t('routines.until', { day: format.day(lastDate) }),
  ].filter((part) => part !== null);

  return (
    <ListCard role="group" aria-label={title}>
      <ListRow
        icon={assignedBy ? 'person-outline' : 'albums-outline'}
        title={title}
        subtitle={details.join(' · ')}
        trailing={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} tone="muted" />}
        onPress={() => setOpen(!isOpen)}
        action={
          <MenuButton
            title={title}
            items={[
              {
                label: t('routines.deleteGroup'),
                icon: 'trash-outline',
                destructive: true,
                onPress: () =>
                  actions.remove(
                    title,
                    entries.map(({ routine }) => routine),
                  ),
              },
            ]}
          />
        }
      />
      {isOpen &&
        entries.map((entry) => {
          const { routine } = entry;
          return (
            <ListRow
              key={routine.id}
              title={routine.name}
              subtitle={describeEntry(entry)}
              onPress={() => actions.edit(routine)}
              action={
                <MenuButton
                  title={routine.name}
                  subtitle={describeRoutine(routine)}
                  items={[
                    {
                      label: t('routines.start'),
                      icon: 'play',
                      onPress: () => actions.start(routine),
                    },
                    {
                      label: t('routines.addToDay'),
                      icon: 'calendar-outline',
                      onPress: () => actions.addToDay(routine),
                    },
                    ...actions.menuOf(routine),
                  ]}
                />
              }
            />
          );
        })}
    </ListCard>
  );
}
