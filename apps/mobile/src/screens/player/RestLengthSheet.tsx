import { zodResolver } from '@hookform/resolvers/zod';
import { RANGES, restField, typedNumber } from '@rackside/domain/validation';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, FormStepper, Sheet } from '@/components/ui';

const SECONDS_PER_NUDGE = 15;
const resolver = zodResolver(z.object({ restSec: typedNumber(restField) }));

type Props = { restSec: number; onSave: (restSec: number) => void; onClose: () => void };

export function RestLengthSheet({ restSec, onSave, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    defaultValues: { restSec: String(restSec) },
    resolver,
  });
  const save = handleSubmit((values) => {
    onSave(values.restSec);
    onClose();
  });

  return (
    <Sheet
      title={t('player.menu.rest')}
      subtitle={t('player.rest.todayOnly')}
      footer={<Button size="lg" label={t('common.save')} onPress={() => save()} />}
      onClose={onClose}
    >
      <FormStepper
        control={control}
        name="restSec"
        label={t('player.rest.field')}
        step={SECONDS_PER_NUDGE}
        {...RANGES.restSec}
      />
    </Sheet>
  );
}
