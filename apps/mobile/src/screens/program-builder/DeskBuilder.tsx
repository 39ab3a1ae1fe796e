import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { Button, Column, Divider, Row, Screen, Text } from '@/components/ui';
import { spacing } from '@/theme';

import { CopyWeekButton, ProgramTitle, UndoButton, WeekCounter } from './BuilderControls';
import { MuscleSpread } from './MuscleSpread';
import { ProgramGrid } from './ProgramGrid';
import type { Builder } from './useBuilder';

const KEY_HINTS = ['arrows', 'open', 'move', 'copy', 'fill', 'clear', 'undo'] as const;

export function DeskBuilder({ builder }: { builder: Builder }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      back
      wide
      scroll={false}
      header={<ProgramTitle builder={builder} />}
      actions={
        <>
          <UndoButton builder={builder} />
          <WeekCounter builder={builder} />
          <CopyWeekButton builder={builder} />
          <Button icon="person-add" label={t('programs.assign')} onPress={builder.assign} />
        </>
      }
      footer={
        <>
          <Row gap="xl">
            <Column gap="none">
              <Text variant="captionStrong">{t('programs.builder.muscles')}</Text>
              <Text variant="caption" tone="muted">
                {t('programs.week', builder.cursor)}
              </Text>
            </Column>
            <Column grow>
              <MuscleSpread builder={builder} />
            </Column>
          </Row>
          {Platform.OS === 'web' && <KeyHints />}
        </>
      }
    >
      <ProgramGrid builder={builder} />
    </Screen>
  );
}

function KeyHints(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Divider />
      <View style={styles.hints}>
        {KEY_HINTS.map((hint) => (
          <Text key={hint} variant="caption" tone="muted">
            <Text variant="captionStrong">{t(`programs.builder.keys.${hint}.keys`)}</Text>{' '}
            {t(`programs.builder.keys.${hint}.does`)}
          </Text>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  hints: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl },
});
