import { UNITS } from '@rackside/domain/units';
import { RANGES, restField, typedNumber } from '@rackside/domain/validation';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListCard, ListRow, Section, Segmented, Stepper } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useUser } from '@/hooks/useUser';

import { NotificationToggle } from './NotificationToggle';
import { SettingSheet } from './SettingSheet';
import { useSaveSettings } from './useSaveSettings';

const UNIT_OPTIONS = UNITS.map((unit) => ({ value: unit, label: unit }));
const REST_STEP_SEC = 15;

export function TrainingSection(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const user = useUser();
  const save = useSaveSettings();
  const [isEditingRest, setEditingRest] = useState(false);

  return (
    <Section title={t('settings.training')}>
      <ListCard>
        <ListRow
          icon="barbell-outline"
          title={t('settings.units')}
          trailing={
            <View style={styles.units}>
              <Segmented
                label={t('settings.units')}
                options={UNIT_OPTIONS}
                value={user.units}
                onChange={(units) => save({ units })}
              />
            </View>
          }
        />
        <ListRow
          icon="timer-outline"
          title={t('settings.rest.title')}
          trailing={format.clock(user.defaultRestSec)}
          onPress={() => setEditingRest(true)}
        />
        <ListRow
          icon="disc-outline"
          title={t('settings.gear')}
          onPress={() => router.push('/gear')}
        />
        <ListRow
          icon="trending-up-outline"
          title={t('settings.trainingMaxes')}
          onPress={() => router.push('/training-maxes')}
        />
      </ListCard>
      <NotificationToggle />
      {isEditingRest && (
        <SettingSheet
          title={t('settings.rest.title')}
          rule={typedNumber(restField)}
          text={format.input(user.defaultRestSec)}
          onSave={(defaultRestSec) => save({ defaultRestSec })}
          onClose={() => setEditingRest(false)}
        >
          {(field) => (
            <Stepper
              label={t('settings.rest.label')}
              hint={t('settings.rest.hint')}
              step={REST_STEP_SEC}
              {...RANGES.restSec}
              {...field}
            />
          )}
        </SettingSheet>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ units: { width: 120 } });
