import { ROLES, type Role } from '@rackside/domain/account';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, Row, Text, Touchable, useFieldStyles } from '@/components/ui';
import { spacing, themedStyles } from '@/theme';

type Props = { value: Role; onChange: (role: Role) => void };

export function RoleChoice({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const outline = useFieldStyles();
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={t('auth.signUp.role')} align="stretch">
      {ROLES.map((role) => {
        const isChosen = role === value;
        return (
          <Touchable
            key={role}
            role="radio"
            aria-checked={isChosen}
            style={[outline.box, styles.option, isChosen && styles.chosen]}
            onPress={() => onChange(role)}
          >
            <Row justify="space-between">
              <Text variant="heading">{t(`auth.role.${role}`)}</Text>
              <Icon
                name={isChosen ? 'checkmark-circle' : 'ellipse-outline'}
                tone={isChosen ? 'accent' : 'muted'}
              />
            </Row>
            <Text variant="caption" tone="muted">
              {t(`auth.signUp.purpose.${role}`)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  option: { flex: 1, gap: spacing.xxs, padding: spacing.md },
  chosen: { borderColor: colors.accentText, backgroundColor: colors.accentSoft },
}));
