import type { Program } from '@rackside/domain/program';
import { nameForCopy } from '@rackside/domain/routine';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeProgram, WeekDots } from '@/components/routine';
import {
  Column,
  confirm,
  ListCard,
  ListRow,
  MenuButton,
  Row,
  Tag,
  Text,
  toast,
} from '@/components/ui';
import { useProgramWrites } from '@/hooks/usePrograms';
import { useUser } from '@/hooks/useUser';

type Props = { program: Program; takenNames: string[] };

export function ProgramCard({ program, takenNames }: Props): ReactElement {
  const { t } = useTranslation();
  const programs = useProgramWrites();
  const isWelcome = useUser().welcomeProgramId === program.id;
  const { id, name, weeks, days } = program;
  const firstWeek = Math.min(...days.map(({ week }) => week));

  async function duplicate(): Promise<void> {
    const copyName = nameForCopy(name, takenNames);
    await programs.duplicate(program, copyName);
    toast.success(t('programs.duplicated', { name: copyName }));
  }

  async function remove(): Promise<void> {
    const isSure = await confirm({
      title: t('routines.delete.title', { name }),
      message: t('programs.delete.message'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isSure) await programs.remove(program);
  }

  return (
    <ListCard>
      <ListRow
        icon="calendar-outline"
        title={name}
        subtitle={
          <Column gap="sm">
            <Text variant="caption" tone="muted">
              {describeProgram(weeks, days.length)}
            </Text>
            {days.length > 0 && (
              <Row wrap>
                <WeekDots
                  dayIndexes={days
                    .filter(({ week }) => week === firstWeek)
                    .map(({ dayIndex }) => dayIndex)}
                />
                {isWelcome && <Tag tone="success" label={t('programs.welcome')} />}
              </Row>
            )}
          </Column>
        }
        onPress={() => router.push(`/program/${id}`)}
        action={
          <MenuButton
            title={name}
            items={[
              days.length > 0 && {
                label: t('programs.assign'),
                icon: 'person-add-outline',
                onPress: () => router.push(`/assign?programId=${id}`),
              },
              { label: t('common.duplicate'), icon: 'copy-outline', onPress: duplicate },
              {
                label: t('common.delete'),
                icon: 'trash-outline',
                destructive: true,
                onPress: remove,
              },
            ]}
          />
        }
      />
    </ListCard>
  );
}
