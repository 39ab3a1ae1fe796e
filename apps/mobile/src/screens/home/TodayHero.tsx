import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { nameOfEntry, slotOfEntry } from '@/components/calendar';
import { FormPicture } from '@/components/exercise';
import { describeRoutine } from '@/components/routine';
import { Button, Column, Hero, Row, Text } from '@/components/ui';
import { useExercises } from '@/hooks/useExercises';
import { useFormat } from '@/hooks/useFormat';
import type { CalendarWorkout } from '@/hooks/useScheduledWorkouts';
import { useStartWorkout } from '@/hooks/useStartWorkout';

import type { Outlook } from './useOutlook';
import { Welcome } from './Welcome';

const LARGEST_PICTURE = 132;
const WIDTH_BESIDE_PICTURE = 240;

export function TodayHero({ outlook }: { outlook: Outlook | undefined }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const startWorkout = useStartWorkout();

  const describeNext = (workout?: CalendarWorkout): string =>
    workout
      ? t('home.next', {
          name: nameOfEntry({ workout, session: null }, t),
          day: format.day(workout.date, 'medium'),
        })
      : t('home.nothingAhead');

  switch (outlook?.kind) {
    case undefined:
      return <Hero style={styles.hero} />;
    case 'new':
      return <Welcome />;
    case 'training': {
      const { session, sets } = outlook.log;
      return (
        <Headline
          overline={t('common.status.in_progress')}
          title={nameOfEntry({ session, workout: null }, t)}
          detail={t('home.setsLogged', { count: sets.length })}
          exerciseId={(sets.at(-1) ?? session.snapshot?.items[0])?.exerciseId}
        >
          <Button icon="play" label={t('home.resume')} onPress={() => router.push('/player')} />
        </Headline>
      );
    }
    case 'planned': {
      const { entry, workout } = outlook;
      const items = workout.routine?.items ?? [];
      return (
        <Headline
          overline={[t('common.today'), slotOfEntry(entry)].filter(Boolean).join(' · ')}
          title={nameOfEntry(entry, t)}
          detail={describeRoutine({ items })}
          exerciseId={items[0]?.exerciseId}
        >
          <Button icon="play" label={t('home.start')} onPress={() => startWorkout({ workout })} />
        </Headline>
      );
    }
    case 'done': {
      const { session } = outlook.entry;
      return (
        <Headline
          overline={t('home.doneToday')}
          title={nameOfEntry(outlook.entry, t)}
          detail={describeNext(outlook.next)}
          exerciseId={session?.snapshot?.items[0]?.exerciseId}
        >
          <Button
            variant="quiet"
            label={t('home.viewSession')}
            onPress={() => router.push(`/session/${session?.id}`)}
          />
        </Headline>
      );
    }
    case 'resting':
      return (
        <Headline
          overline={t('common.today')}
          title={t('home.restDay')}
          detail={describeNext(outlook.next)}
          exerciseId={outlook.next?.routine?.items[0]?.exerciseId}
        >
          <Button
            variant={outlook.next ? 'quiet' : 'primary'}
            label={t(outlook.next ? 'home.trainAnyway' : 'home.startWorkout')}
            onPress={() => router.navigate('/routines')}
          />
        </Headline>
      );
  }
}

type HeadlineProps = {
  overline: string;
  title: string;
  detail: string;
  exerciseId?: string;
  children: ReactNode;
};

function Headline({ overline, title, detail, exerciseId, children }: HeadlineProps): ReactElement {
  const { byId } = useExercises();
  const pictureSize = Math.min(LARGEST_PICTURE, useWindowDimensions().width - WIDTH_BESIDE_PICTURE);
  const exercise = exerciseId ? byId(exerciseId) : undefined;
  return (
    <Hero style={styles.hero}>
      <Row gap="none">
        <Column grow>
          <Column gap="xxs">
            <Text variant="overline" tone="accent">
              {overline}
            </Text>
            <Text variant="headline" numberOfLines={2}>
              {title}
            </Text>
            <Text variant="caption" tone="muted">
              {detail}
            </Text>
          </Column>
          <Column style={styles.action}>{children}</Column>
        </Column>
        {exercise && <FormPicture exercise={exercise} size={pictureSize} />}
      </Row>
    </Hero>
  );
}

const styles = StyleSheet.create({
  hero: { minHeight: 164 },
  action: { maxWidth: 190 },
});
