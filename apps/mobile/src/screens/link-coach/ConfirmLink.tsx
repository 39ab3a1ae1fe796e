import { nextMonday } from '@rackside/domain/calendar';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DayField } from '@/components/calendar';
import { ProgramDates } from '@/components/coaching';
import {
  Avatar,
  Button,
  Card,
  Column,
  FieldError,
  Hero,
  ListCard,
  ListRow,
  Row,
  Screen,
  Section,
  Text,
  toast,
} from '@/components/ui';
import { useToday } from '@/hooks/useToday';

import { useLink, type FoundCoach } from './useLinking';

export function ConfirmLink({
  coach,
  onCancel,
}: {
  coach: FoundCoach;
  onCancel: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const link = useLink();
  const [startDate, setStartDate] = useState(nextMonday(today));
  const { shareId, displayName: name, welcomeProgram: program } = coach;

  const submit = (): void =>
    link.mutate(
      { shareId, startDate: program ? startDate : undefined },
      {
        onSuccess: ({ alreadyLinked }) => {
          toast.success(
            t(alreadyLinked ? 'coach.link.alreadyLinked' : 'coach.link.done', { name }),
          );
          router.dismissTo('/');
        },
      },
    );

  return (
    <Screen
      back
      title={t('coach.link.title')}
      footer={
        <>
          <FieldError message={link.error?.message} />
          <Row>
            <Button variant="quiet" label={t('coach.link.notThem')} onPress={onCancel} />
            <Button grow label={t('coach.link.confirm')} busy={link.isPending} onPress={submit} />
          </Row>
        </>
      }
    >
      <Hero align="center" gap="sm">
        <Avatar name={name} size="lg" />
        <Text variant="headline" align="center">
          {name}
        </Text>
        <Text variant="overline" tone="accent">{`${t('coach.link.id')} ${shareId}`}</Text>
      </Hero>
      <Section title={t('coach.link.willSee')}>
        <ListCard>
          <ListRow
            icon="eye-outline"
            title={t('coach.link.sees')}
            subtitle={t('coach.link.seesDetail')}
          />
          <ListRow
            icon="calendar-outline"
            title={t('coach.link.plans')}
            subtitle={t('coach.link.plansDetail')}
          />
          <ListRow
            icon="lock-closed-outline"
            title={t('coach.link.never')}
            subtitle={t('coach.link.neverDetail')}
          />
        </ListCard>
      </Section>
      {program && (
        <Section title={t('coach.link.welcome')}>
          <Card>
            <Column gap="none">
              <Text variant="title">{program.name}</Text>
              <Text
                variant="caption"
                tone="muted"
              >{`${t('common.weeks', { count: program.weeks })} · ${t('common.workouts', { count: program.slots.length })}`}</Text>
            </Column>
            <DayField
              label={t('coach.assign.startDate')}
              value={startDate}
              min={today}
              onChange={setStartDate}
            />
            <ProgramDates slots={program.slots} startDate={startDate} />
          </Card>
        </Section>
      )}
    </Screen>
  );
}
