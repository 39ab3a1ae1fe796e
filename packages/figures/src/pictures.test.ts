import { TEMPLATES } from '@rackside/domain/library';

import { PALETTE } from './drawing/palette';
import { formFrames, formThumbnail } from './pictures';

const viewBoxOf = (svg: string) => /viewBox="([^"]+)"/.exec(svg)![1]!;

function aspectOf(svg: string): number {
  const [, , width, height] = viewBoxOf(svg).split(' ');
  return Number(width) / Number(height);
}

/** Clip paths are named after the slug and phase, which would make any two pictures differ. */
const withoutIds = (svg: string) => svg.replace(/ (id|clip-path)="[^"]+"/g, '');

describe.each(TEMPLATES)('$name', ({ slug }) => {
  const frames = formFrames(slug);
  const thumbnail = formThumbnail(slug)!;

  it('has three different frames in one view, each with its own cue', () => {
    expect(frames.map(({ phase }) => phase)).toEqual(['start', 'middle', 'end']);
    expect(new Set(frames.map(({ svg }) => withoutIds(svg))).size).toBe(3);
    expect(new Set(frames.map(({ svg }) => viewBoxOf(svg))).size).toBe(1);
    expect(new Set(frames.map(({ cue }) => cue)).size).toBe(3);
    for (const { cue } of frames) expect(cue).toMatch(/^[A-Z].{5,40}\.$/);
  });

  it('paints its primary muscle in every picture, with every point a number', () => {
    for (const svg of [...frames.map((frame) => frame.svg), thumbnail]) {
      // Muscles are the only curves in this colour: the mid-foot marker has straight edges.
      expect(svg).toMatch(new RegExp(`c[-\\d ]+z" fill="${PALETTE.primary}"`));
      expect(svg).not.toMatch(/NaN|Infinity|undefined/);
    }
  });
});

describe('form pictures', () => {
  it('differ between any two templates', () => {
    const reps = TEMPLATES.map(({ slug }) =>
      formFrames(slug)
        .map(({ svg }) => withoutIds(svg))
        .join(),
    );
    expect(new Set(reps).size).toBe(TEMPLATES.length);
  });

  it('are tall for a standing lift and wide for a lying one', () => {
    expect(aspectOf(formFrames('back-squat')[0]!.svg)).toBeCloseTo(0.7);
    expect(aspectOf(formFrames('push-up')[0]!.svg)).toBeCloseTo(1.6);
  });

  it.each(['back-squat', 'push-up'])('give %s a square thumbnail', (slug) => {
    expect(aspectOf(formThumbnail(slug)!)).toBeCloseTo(1);
  });

  it.each(['no-such-lift', 'constructor'])('are absent for the slug "%s"', (slug) => {
    expect(formFrames(slug)).toEqual([]);
    expect(formThumbnail(slug)).toBeNull();
  });
});
