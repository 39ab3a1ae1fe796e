import type { Exercise } from '@rackside/domain/exercise';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';

import { Column, IconTile } from '@/components/ui';

import { Drawing } from './Drawing';
import { framesOf } from './drawings';
import { SavedPhoto } from './Photo';

export type Slide = { caption: string; cue?: string; isPhoto?: boolean; picture: ReactElement };

function imageSlides({ ownerId, mediaUrls }: Exercise, t: TFunction): Slide[] {
  if (!ownerId) return [];
  return mediaUrls.map((path, index) => ({
    caption: t('library.pictures.image', { position: index + 1, total: mediaUrls.length }),
    isPhoto: true,
    picture: <SavedPhoto explains ownerId={ownerId} path={path} contentFit="contain" />,
  }));
}

function figureSlides({ figure }: Exercise, t: TFunction): Slide[] {
  if (!figure) return [];
  return framesOf(figure).map(({ phase, cue, svg }) => ({
    caption: t(`library.pictures.phase.${phase}`),
    cue,
    picture: <Drawing svg={svg} />,
  }));
}

/** The user's images, then the drawn frames. An exercise with neither gets one plain slide. */
export function slidesOf(exercise: Exercise | undefined, t: TFunction): Slide[] {
  const slides = exercise ? [...imageSlides(exercise, t), ...figureSlides(exercise, t)] : [];
  if (slides.length > 0) return slides;
  const picture = (
    <Column grow align="center" justify="center">
      <IconTile name="barbell-outline" size={112} />
    </Column>
  );
  return [{ caption: t('library.pictures.none'), picture }];
}
