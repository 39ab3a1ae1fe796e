import { IMAGE_LIMITS } from '@rackside/domain/exercise';
import { LIMITS } from '@rackside/domain/validation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Field, IconButton, Row } from '@/components/ui';
import { useUser } from '@/hooks/useUser';
import { radius, spacing, themedStyles } from '@/theme';

import { Photo, SavedPhoto } from './Photo';
import type { ImageChoice } from './useImageChoice';

const STATED_LIMITS = { max: LIMITS.images, megabytes: IMAGE_LIMITS.pickedMb };

type Props = { paths: string[]; choice: ImageChoice };

export function ImagesField({ paths, choice }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const user = useUser();
  const faults = choice.faults.map(({ kind, fileName }) =>
    t(`library.images.fault.${kind}`, {
      ...STATED_LIMITS,
      file: fileName ?? t('library.images.unnamed'),
    }),
  );

  return (
    <Field
      label={t('library.images.label')}
      hint={t('library.images.hint', STATED_LIMITS)}
      error={faults.join('\n')}
    >
      {paths.length > 0 && (
        <Row wrap style={styles.tiles}>
          {paths.map((path, index) => {
            const added = choice.added.find((image) => image.path === path);
            return (
              <View key={path} style={styles.tile}>
                {added ? (
                  <Photo dataUri={added.dataUri} contentFit="cover" />
                ) : (
                  <SavedPhoto ownerId={user.id} path={path} contentFit="cover" />
                )}
                <IconButton
                  round
                  icon="close"
                  variant="secondary"
                  label={t('library.images.remove', { position: index + 1 })}
                  onPress={() => choice.remove(path)}
                />
              </View>
            );
          })}
        </Row>
      )}
      <Button
        variant="quiet"
        icon="images-outline"
        label={t('library.images.add')}
        busy={choice.isPicking}
        onPress={choice.add}
      />
    </Field>
  );
}

const useStyles = themedStyles((colors) => ({
  tiles: { marginBottom: spacing.xs },
  tile: {
    alignItems: 'flex-end',
    width: '31%',
    aspectRatio: 3 / 4,
    padding: spacing.xs,
    borderRadius: radius.button,
    backgroundColor: colors.fill,
    overflow: 'hidden',
  },
}));
