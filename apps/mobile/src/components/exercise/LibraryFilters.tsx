import type { LibraryFilter } from '@rackside/domain/library';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Row, Select, Toggle } from '@/components/ui';

import { useExerciseOptions } from './useExerciseOptions';

const ANY = 'any';

type Props = { filter: LibraryFilter; onChange: (filter: LibraryFilter) => void };

export const LibraryFilters = memo(function LibraryFilters({
  filter,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const options = useExerciseOptions();
  return (
    <Column gap="xs">
      <Row>
        <Select
          grow
          hideLabel
          label={t('library.filter.muscle')}
          options={[{ value: ANY, label: t('library.filter.anyMuscle') }, ...options.muscles]}
          value={filter.muscle}
          onChange={(value) => onChange({ ...filter, muscle: value === ANY ? null : value })}
        />
        <Select
          grow
          hideLabel
          label={t('library.filter.equipment')}
          options={[{ value: ANY, label: t('library.filter.anyEquipment') }, ...options.equipment]}
          value={filter.equipment}
          onChange={(value) => onChange({ ...filter, equipment: value === ANY ? null : value })}
        />
      </Row>
      {filter.muscle && (
        <Toggle
          label={t('library.filter.includeSecondary')}
          value={filter.includeSecondary}
          onChange={(includeSecondary) => onChange({ ...filter, includeSecondary })}
        />
      )}
    </Column>
  );
});
