import { exerciseFormSchema } from './exercise.validation';
import { imagePath } from './images';
import { instructionSteps } from './steps';

const blank = {
  name: ' ',
  secondaryMuscles: [],
  tracking: 'weight',
  instructions: '',
  figure: null,
  mediaUrls: [],
};
const sledPush = { ...blank, name: 'Sled push', primaryMuscle: 'quads', equipment: 'other' };
const image = (n: number): string => imagePath(`00000000-0000-4000-8000-00000000000${n}`);
const faultsOf = (form: object): string[] =>
  exerciseFormSchema.safeParse(form).error?.issues.map(({ message }) => message) ?? [];

describe('exerciseFormSchema', () => {
  it('asks for a name, a primary muscle and equipment', () => {
    expect(faultsOf(blank)).toEqual([
      'Name is required',
      'Choose a muscle from the list',
      'Choose equipment from the list',
    ]);
  });

  it('refuses a seventh image', () => {
    expect(faultsOf({ ...sledPush, mediaUrls: [1, 2, 3, 4, 5, 6, 7].map(image) })).toEqual([
      'An exercise can have at most 6 images',
    ]);
  });

  it('refuses an image on another host', () => {
    expect(faultsOf({ ...sledPush, mediaUrls: [`https://example.com${image(1)}`] })).toEqual([
      'An image must be one that was added in Rackside',
    ]);
  });

  it('does not count the primary muscle again as a secondary one', () => {
    const form = exerciseFormSchema.parse({ ...sledPush, secondaryMuscles: ['quads', 'calves'] });
    expect(form.secondaryMuscles).toEqual(['calves']);
  });
});

describe('instructionSteps', () => {
  it('drops blank lines and list markers, but not a leading quantity', () => {
    expect(instructionSteps('1. Brace\r\n\n - Push \n2.5 kg jumps are plenty')).toEqual([
      'Brace',
      'Push',
      '2.5 kg jumps are plenty',
    ]);
  });
});
