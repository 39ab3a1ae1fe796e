import { useState, type ComponentProps, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField, IconButton } from '@/components/ui';

type Props<Values extends FieldValues, Output> = ComponentProps<
  typeof FormTextField<Values, Output>
>;

export function EmailField<Values extends FieldValues, Output>(
  props: Omit<Props<Values, Output>, 'label'>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('auth.email')}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="next"
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues, Output>(
  props: Props<Values, Output> & { autoComplete: 'current-password' | 'new-password' },
): ReactElement {
  const { t } = useTranslation();
  const [isShown, setShown] = useState(false);
  return (
    <FormTextField
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      trailing={
        <IconButton
          icon={isShown ? 'eye-off-outline' : 'eye-outline'}
          tone="muted"
          label={t(isShown ? 'auth.hideTyped' : 'auth.showTyped')}
          onPress={() => setShown(!isShown)}
        />
      }
      {...props}
    />
  );
}
