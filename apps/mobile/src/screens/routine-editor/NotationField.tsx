import type { NotationProblem } from '@rackside/domain/notation';
import type { SetTarget } from '@rackside/domain/routine';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Column, FieldError, IconButton, Text, TextField } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { themedStyles } from '@/theme';

import { ExamplesSheet } from './ExamplesSheet';
import type { ItemBinding } from './routineForm';
import { SetRuns } from './SetRuns';
import { readNotation, setsValues, type SetsValues } from './setsForm';

type Props = ItemBinding & { values: SetsValues; autoFocus: boolean };

/** Quick entry: the typed sets, what was understood of them, and where understanding stopped. */
export function NotationField({ form, index, values, autoFocus }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { unit } = useFormat();
  const path = `items.${index}.sets` as const;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control: form.control, name: `${path}.notation` });
  const [showsExamples, setShowsExamples] = useState(false);
  const { sets, problem } = readNotation(values, unit);

  function rewrite(edited: SetTarget[]): void {
    const next = { ...setsValues(edited, values.tracking, unit), setBySet: true };
    form.setValue(path, next, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <Column gap="sm">
      <TextField
        ref={ref}
        label={t('routines.sets.entry')}
        value={value}
        aria-invalid={Boolean(problem ?? error)}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        multiline
        style={styles.entry}
        trailing={
          <IconButton
            icon="help-circle-outline"
            tone="muted"
            label={t('routines.sets.examples')}
            onPress={() => setShowsExamples(true)}
          />
        }
        onChangeText={onChange}
        onBlur={onBlur}
      />
      {problem && <Pointer text={value} problem={problem} />}
      <FieldError message={(problem ?? error)?.message} />
      <SetRuns sets={sets} tracking={values.tracking} onChange={problem ? undefined : rewrite} />
      {showsExamples && (
        <ExamplesSheet
          tracking={values.tracking}
          onPick={onChange}
          onClose={() => setShowsExamples(false)}
        />
      )}
    </Column>
  );
}

function Pointer({ text, problem }: { text: string; problem: NotationProblem }): ReactElement {
  return (
    <Text tone="muted">
      {text.slice(0, problem.from)}
      <Text testID="not-understood" variant="bodyStrong" tone="danger" style={useStyles().culprit}>
        {text.slice(problem.from, problem.to)}
      </Text>
      {text.slice(problem.to)}
    </Text>
  );
}

const useStyles = themedStyles((colors) => ({
  entry: { minHeight: 0 },
  culprit: { textDecorationLine: 'underline', backgroundColor: colors.dangerSoft },
}));
