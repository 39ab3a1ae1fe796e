import { formFrames, formThumbnail } from '@rackside/figures';

function drawnOnce<Picture>(draw: (figure: string) => Picture): (figure: string) => Picture {
  const drawn = new Map<string, Picture>();
  return (figure) => {
    const picture = drawn.get(figure) ?? draw(figure);
    drawn.set(figure, picture);
    return picture;
  };
}

export const framesOf = drawnOnce(formFrames);
export const thumbnailOf = drawnOnce(formThumbnail);
