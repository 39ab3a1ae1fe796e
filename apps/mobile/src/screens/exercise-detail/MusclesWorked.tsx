import type { Exercise } from '@rackside/domain/exercise';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { listMuscles } from '@/components/exercise';
import { BodyMap } from '@/components/progress';
import { Card, Column, Row, Section, Text } from '@/components/ui';
import { radius, useHeatColors } from '@/theme';

export function MusclesWorked({ exercise }: { exercise: Exercise }): ReactElement {
  const { t } = useTranslation();
  const [, warm, , hot] = useHeatColors();
  const roles = [
    { label: t('library.detail.primary'), color: hot, muscles: [exercise.primaryMuscle] },
    { label: t('library.detail.secondary'), color: warm, muscles: exercise.secondaryMuscles },
  ].filter(({ muscles }) => muscles.length > 0);

  return (
    <Section title={t('library.detail.muscles')}>
      <Card>
        <Row gap="lg">
          <View style={styles.bodies}>
            <BodyMap
              label={t('library.detail.bodyMap')}
              colorOf={(muscle) => roles.find(({ muscles }) => muscles.includes(muscle))?.color}
            />
          </View>
          <Column grow>
            {roles.map(({ label, color, muscles }) => (
              <Column key={label} gap="none">
                <Row gap="xs">
                  <View style={[styles.swatch, { backgroundColor: color }]} />
                  <Text variant="caption" tone="muted">
                    {label}
                  </Text>
                </Row>
                <Text variant="bodyStrong">{listMuscles(muscles, t)}</Text>
              </Column>
            ))}
          </Column>
        </Row>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  bodies: { width: '55%', maxWidth: 240 },
  swatch: { width: 10, height: 10, borderRadius: radius.round },
});
