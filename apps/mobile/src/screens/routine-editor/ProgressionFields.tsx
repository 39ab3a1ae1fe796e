import { progressionSchema, type Progression } from '@rackside/domain/routine';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Column, Segmented, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';

import { NumberRow } from './NumberRow';
import type { ItemBinding } from './routineForm';

type Props = ItemBinding & { kind: Progression['kind']; hasRange: boolean };

export function ProgressionFields({ form, index, kind, hasRange }: Props): ReactElement {
  const { t } = useTranslation();
  const { unit } = useFormat();
  const path = `items.${index}.progression` as const;
  return (
    <Column gap="sm">
      <Segmented
        label={t('routines.progression.title')}
        options={progressionSchema.shape.kind.options.map((value) => ({
          value,
          label: t(`routines.progression.${value}`),
        }))}
        value={kind}
        onChange={(value) => form.setValue(`${path}.kind`, value, { shouldDirty: true })}
      />
      {kind === 'double' && !hasRange ? (
        <Banner tone="warning" message={t('routines.progression.needsRange')} />
      ) : (
        <Text variant="caption" tone="muted">
          {t(`routines.progression.${kind}Hint`)}
        </Text>
      )}
      <NumberRow
        form={form}
        cells={[
          { name: `${path}.step`, label: t('routines.progression.step', { unit }), decimal: true },
          { name: `${path}.backOff`, label: t('routines.progression.backOff'), decimal: true },
          {
            name: `${path}.misses`,
            label: t('routines.progression.misses'),
            placeholder: t('routines.progression.never'),
          },
        ]}
      />
    </Column>
  );
}
