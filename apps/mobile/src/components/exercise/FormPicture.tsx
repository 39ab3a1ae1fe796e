import type { Exercise } from '@rackside/domain/exercise';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui';
import { OnNavy, radius, themedStyles } from '@/theme';

import { Drawing } from './Drawing';
import { thumbnailOf } from './drawings';
import { SavedPhoto } from './Photo';
import { useTurnToDraw } from './useTurnToDraw';

type Props = { exercise: Exercise | undefined; size: number };

function Cover({ exercise, size }: Props): ReactElement {
  const [path] = exercise?.mediaUrls ?? [];
  if (exercise?.ownerId && path) {
    return <SavedPhoto ownerId={exercise.ownerId} path={path} contentFit="cover" />;
  }
  const svg = exercise?.figure && thumbnailOf(exercise.figure);
  if (svg) return <Drawing svg={svg} />;
  return <Icon name="barbell-outline" size={size / 2} tone="muted" />;
}

/** The one picture that stands for an exercise, in a square, for a navy ground. */
export const FormPicture = memo(function FormPicture({ exercise, size }: Props): ReactElement {
  return (
    <View aria-hidden style={[useStyles().frame, { width: size, height: size }]}>
      <Cover exercise={exercise} size={size} />
    </View>
  );
});

/** A `FormPicture` on its own navy tile, for lists. */
export function ExerciseThumb({
  exercise,
  size = 48,
}: Pick<Props, 'exercise'> & { size?: number }): ReactElement {
  const mayDraw = useTurnToDraw(exercise?.id ?? '');
  return (
    <View style={[useStyles().tile, { width: size, height: size }]}>
      <OnNavy>{mayDraw && <FormPicture exercise={exercise} size={size} />}</OnNavy>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
    overflow: 'hidden',
  },
  tile: { borderRadius: radius.button, backgroundColor: colors.hero },
}));
