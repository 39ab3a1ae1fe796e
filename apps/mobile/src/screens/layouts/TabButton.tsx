import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, Text, Touchable, type Tone, type TouchableProps } from '@/components/ui';
import { spacing } from '@/theme';

import { TABS, type TabName } from './tabs';

type Props = TouchableProps & { tab: TabName; selected: boolean; selectedTone: Tone };

export function TabButton({ tab, selected, selectedTone, style, ...props }: Props): ReactElement {
  const { t } = useTranslation();
  const { icon } = TABS[tab];
  return (
    <Touchable role="tab" aria-selected={selected} style={[styles.button, style]} {...props}>
      <Icon
        name={selected ? icon : `${icon}-outline`}
        size={24}
        tone={selected ? 'accent' : 'muted'}
      />
      <Text
        variant={selected ? 'captionStrong' : 'caption'}
        tone={selected ? selectedTone : 'muted'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
        style={styles.label}
      >
        {t(`shell.tab.${tab}`)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', gap: spacing.xxs },
  label: { fontSize: 12, lineHeight: 16 },
});
