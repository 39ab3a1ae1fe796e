import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  Column,
  FieldError,
  LoadingState,
  Meter,
  Row,
  Screen,
  Text,
} from '@/components/ui';

import { ImportCounts } from './ImportCounts';
import { ImportQuestions, questionIn } from './ImportQuestions';
import { MatchList } from './MatchList';
import { SkippedRows } from './SkippedRows';
import { useImport, type Import, type ImportFile } from './useImport';

type Props = { file: ImportFile; onLeave: () => void };

/** One file, from its preview to its result. */
export function ImportFlow({ file, onLeave }: Props): ReactElement {
  const { t } = useTranslation();
  const state = useImport(file);
  const { choices, choose, preview, commit } = state;
  const { data: report, error } = preview;

  if (commit.data) {
    return (
      <Screen back title={t('data.result.title')} subtitle={file.name}>
        <ImportCounts
          report={commit.data}
          overline={t('data.result.overline', { source: commit.data.source })}
        />
        <Button
          size="lg"
          icon="stats-chart"
          label={t('data.result.progress')}
          onPress={() => router.dismissTo('/progress')}
        />
        <Button variant="secondary" label={t('data.preview.anotherFile')} onPress={onLeave} />
        <SkippedRows rows={commit.data.skipped} />
      </Screen>
    );
  }

  return (
    <Screen
      back
      title={t('data.preview.title')}
      subtitle={file.name}
      footer={<Actions {...state} onLeave={onLeave} />}
    >
      {error && !questionIn(error) && <Banner tone="danger" message={error.message} />}
      {report && (
        <ImportCounts
          report={report}
          overline={t('data.preview.from', { source: report.source })}
        />
      )}
      <ImportQuestions error={error} choices={choices} onChoose={choose} />
      {preview.isPending && <LoadingState />}
      {report && (
        <>
          {report.knownWorkouts > 0 && (
            <Banner message={t('data.preview.known', { count: report.knownWorkouts })} />
          )}
          <SkippedRows rows={report.skipped} />
          <MatchList
            matches={report.exercises}
            onChoose={(position, choice) =>
              choose({ matches: { ...choices.matches, [position]: choice } })
            }
          />
        </>
      )}
    </Screen>
  );
}

function Actions({
  preview,
  commit,
  step,
  onLeave,
}: Import & Pick<Props, 'onLeave'>): ReactElement {
  const { t } = useTranslation();
  const { data: report } = preview;

  if (commit.isPending) {
    return (
      <Column role="status" gap="sm">
        <Text variant="bodyStrong">{t(`data.progress.${step}`)}</Text>
        <Meter tone="accent" fraction={step === 'saving' ? 1 / 3 : 2 / 3} />
      </Column>
    );
  }
  if (!report)
    return <Button variant="quiet" label={t('data.preview.anotherFile')} onPress={onLeave} />;

  const hasNews = report.workouts + report.sets + report.bodyWeights > 0;
  return (
    <>
      <FieldError message={commit.error?.message} />
      <Row>
        <Button variant="quiet" label={t('common.cancel')} onPress={onLeave} />
        <Button
          grow
          label={t(hasNews ? 'data.preview.submit' : 'data.preview.nothingNew')}
          disabled={!hasNews}
          busy={preview.isFetching}
          onPress={() => commit.mutate()}
        />
      </Row>
    </>
  );
}
