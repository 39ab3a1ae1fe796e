import type { Program } from '@rackside/domain/program';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DayField } from '@/components/calendar';
import { ProgramDates } from '@/components/coaching';
import {
  Banner,
  Button,
  Card,
  EmptyState,
  FieldError,
  Loaded,
  Screen,
  Section,
  Select,
} from '@/components/ui';
import { useCoachLinks } from '@/hooks/useCoachLinks';
import { useRows } from '@/hooks/useRows';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { useUser } from '@/hooks/useUser';

import { ClientChecklist } from './ClientChecklist';
import { useAssignment, type Preselection } from './useAssignment';

export function AssignScreen(preselection: Preselection): ReactElement {
  const { t } = useTranslation();
  const query = useRows('programs', useUser().id);
  const { clients, isLoading } = useCoachLinks();

  if (query.data?.length && clients.length > 0)
    return <AssignForm programs={query.data} preselection={preselection} />;

  return (
    <Screen back title={t('coach.assign.title')}>
      <Loaded query={query}>
        {(programs) =>
          programs.length === 0 ? (
            <EmptyState
              icon="calendar-outline"
              title={t('coach.assign.noPrograms')}
              message={t('coach.assign.noProgramsDetail')}
            >
              <Button
                label={t('coach.assign.toPrograms')}
                onPress={() => router.dismissTo('/programs')}
              />
            </EmptyState>
          ) : (
            !isLoading && (
              <EmptyState
                icon="people-outline"
                title={t('coach.roster.empty')}
                message={t('coach.roster.emptyDetail')}
              >
                <Button
                  icon="qr-code-outline"
                  label={t('coach.shareCode.title')}
                  onPress={() => router.push('/share-code')}
                />
              </EmptyState>
            )
          )
        }
      </Loaded>
    </Screen>
  );
}

function AssignForm({
  programs,
  preselection,
}: {
  programs: Program[];
  preselection: Preselection;
}): ReactElement {
  const { t } = useTranslation();
  const { clients } = useCoachLinks();
  const { online } = useSyncStatus();
  const { form, program, missingMaxes, submit } = useAssignment(programs, preselection);
  const {
    control,
    setValue,
    formState: { errors, isSubmitting },
  } = form;
  const [athleteIds, startDate] = useWatch({ control, name: ['athleteIds', 'startDate'] });

  return (
    <Screen
      back
      title={t('coach.assign.title')}
      footer={
        <>
          <FieldError message={errors.root?.message} />
          <Button
            size="lg"
            icon="person-add"
            label={t('coach.assign.submit', { count: athleteIds.length })}
            busy={isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      {!online && (
        <Banner tone="warning" icon="cloud-offline-outline" message={t('coach.assign.offline')} />
      )}
      <Card>
        <Controller
          control={control}
          name="programId"
          render={({ field: { value, onChange } }) => (
            <Select
              label={t('coach.assign.program')}
              placeholder={t('coach.assign.chooseProgram')}
              options={programs.map(({ id, name }) => ({ value: id, label: name }))}
              value={value}
              error={errors.programId?.message}
              onChange={onChange}
            />
          )}
        />
        <DayField
          label={t('coach.assign.startDate')}
          value={startDate}
          onChange={(day) => setValue('startDate', day)}
        />
      </Card>
      <ClientChecklist
        clients={clients}
        missingMaxes={missingMaxes}
        value={athleteIds}
        error={errors.athleteIds?.message}
        onChange={(ids) =>
          setValue('athleteIds', ids, { shouldValidate: Boolean(errors.athleteIds) })
        }
      />
      {program && program.days.length > 0 && (
        <Section
          title={t('coach.assign.dates')}
          aside={t('common.workouts', { count: program.days.length })}
        >
          <Card>
            <ProgramDates slots={program.days} startDate={startDate} />
          </Card>
        </Section>
      )}
    </Screen>
  );
}
