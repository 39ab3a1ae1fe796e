import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import sharp from 'sharp';

import { expect, LAUNCH_OPTIONS, signIn, test } from '../support';

const CAMERA_FILE = join(__dirname, '../../artifacts/journeys/camera.y4m');
const [WIDTH, HEIGHT] = [640, 480];

test.use({
  launchOptions: {
    ...LAUNCH_OPTIONS,
    args: [
      ...LAUNCH_OPTIONS.args,
      '--use-fake-device-for-media-stream',
      '--use-fake-ui-for-media-stream',
      `--use-file-for-fake-video-capture=${CAMERA_FILE}`,
    ],
  },
});

async function holdUpToCamera(picture) {
  const light = await sharp(picture)
    .resize(WIDTH, HEIGHT, { fit: 'contain', background: 'white' })
    .flatten({ background: 'white' })
    .greyscale()
    .raw()
    .toBuffer();
  const noColour = Buffer.alloc((WIDTH * HEIGHT) / 2, 128);
  await mkdir(dirname(CAMERA_FILE), { recursive: true });
  await writeFile(CAMERA_FILE, [
    `YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`,
    light,
    noColour,
  ]);
}

test('acceptance check 5: an athlete who scans the shared QR code appears in the Roster', async ({
  page,
  newDevice,
  athlete,
  coach,
}) => {
  const coachPage = await newDevice();
  await signIn(coachPage, coach, '/clients');
  const download = coachPage.waitForEvent('download');
  await coachPage.getByRole('button', { name: 'Share as image' }).click();
  await holdUpToCamera(await (await download).path());

  await signIn(page, athlete, '/link-coach');
  await page.getByRole('button', { name: 'Scan QR code' }).click();
  await expect(page.getByText('Casey Coach')).toBeVisible();
  await page.getByRole('button', { name: 'Link coach' }).click();

  await expect(coachPage.getByRole('button', { name: 'Alex Athlete' })).toBeVisible();
});
