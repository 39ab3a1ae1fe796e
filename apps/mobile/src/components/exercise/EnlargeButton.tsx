import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Hero, IconButton, Sheet } from '@/components/ui';
import { spacing } from '@/theme';

import type { Slide } from './slides';

/** Opens a user's image at the width of the screen, from the corner of the carousel. */
export function EnlargeButton({ name, slide }: { name: string; slide: Slide }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <IconButton
        round
        icon="expand-outline"
        variant="quiet"
        label={t('library.pictures.enlarge')}
        style={styles.corner}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={isOpen} title={name} subtitle={slide.caption} onClose={() => setOpen(false)}>
        <Hero style={styles.stage}>{slide.picture}</Hero>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', right: spacing.md, bottom: spacing.md },
  stage: { aspectRatio: 4 / 5 },
});
