import type { CoachLink, MissingMaxes } from '@rackside/domain/coaching';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  Column,
  FieldError,
  Icon,
  IconButton,
  ListCard,
  Row,
  Section,
  Text,
  Touchable,
} from '@/components/ui';
import { useExercises } from '@/hooks/useExercises';
import { spacing } from '@/theme';

type Props = {
  clients: CoachLink[];
  missingMaxes: MissingMaxes['missing'];
  value: string[];
  error?: string;
  onChange: (athleteIds: string[]) => void;
};

export function ClientChecklist({
  clients,
  missingMaxes,
  value,
  error,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { byId } = useExercises();
  const hasAll = value.length === clients.length;

  const renderClient = ({ athleteId, athleteName: name }: CoachLink): ReactElement => {
    const isChosen = value.includes(athleteId);
    const lacking = missingMaxes.find((missing) => missing.athleteId === athleteId)?.exerciseIds;
    return (
      <Row key={athleteId} gap="none" style={styles.row}>
        <Touchable
          role="checkbox"
          aria-checked={isChosen}
          style={styles.choice}
          onPress={() =>
            onChange(isChosen ? value.filter((id) => id !== athleteId) : [...value, athleteId])
          }
        >
          <Icon
            name={isChosen ? 'checkbox' : 'square-outline'}
            size={24}
            tone={isChosen ? 'accent' : 'muted'}
          />
          <Column grow gap="none">
            <Text variant="bodyStrong">{name}</Text>
            {lacking && (
              <Text variant="caption" tone="warning">
                {t('coach.assign.lacksMax', {
                  exercises: lacking.map((id) => byId(id)?.name).join(', '),
                })}
              </Text>
            )}
          </Column>
        </Touchable>
        {lacking && (
          <IconButton
            icon="create-outline"
            label={t('coach.assign.setMaxes', { name })}
            onPress={() =>
              router.push({
                pathname: '/training-maxes',
                params: { athleteId, exerciseId: lacking[0] },
              })
            }
          />
        )}
      </Row>
    );
  };

  return (
    <Section
      title={t('coach.assign.clients')}
      aside={
        clients.length > 1 && (
          <Button
            size="sm"
            variant="ghost"
            label={t(hasAll ? 'coach.assign.selectNone' : 'coach.assign.selectAll')}
            onPress={() => onChange(hasAll ? [] : clients.map(({ athleteId }) => athleteId))}
          />
        )
      }
    >
      <FieldError message={error} />
      <ListCard>{clients.map(renderClient)}</ListCard>
      {missingMaxes.length > 0 && (
        <Text variant="caption" tone="muted">
          {t('coach.assign.lacksMaxHint')}
        </Text>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: 6 },
  choice: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
});
