import { instructionSteps } from '@rackside/domain/exercise';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Row, Section, Text } from '@/components/ui';

export function Steps({ instructions }: { instructions: string }): ReactElement | null {
  const { t } = useTranslation();
  const steps = instructionSteps(instructions);
  if (steps.length === 0) return null;
  return (
    <Section title={t('library.detail.steps')}>
      <Card role="list">
        {steps.map((step, index) => (
          <Row key={index} role="listitem" align="flex-start">
            <Text aria-hidden variant="numeral" tone="accent" style={styles.number}>
              {index + 1}
            </Text>
            <Text grow>{step}</Text>
          </Row>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  number: { minWidth: 20, marginTop: -4 },
});
