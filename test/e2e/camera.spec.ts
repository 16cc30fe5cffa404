import { writeFileSync } from 'node:fs';

import { chromium, expect } from '@playwright/test';
import sharp from 'sharp';

import { findChromium } from '../support/chromium';
import { TODAY } from '../support/school';

import { collectPageFaults, fillFields, getButton, getText, openAs, test } from './fixtures';

const WIDTH = 640;
const HEIGHT = 480;
const FRAMES_PER_SECOND = 2;
const WHITE = 255;

// Code 128 symbols as bar and space widths: start C, 12 34 56 78 90, check value 85, stop.
const CARD_BARCODE = '211232 112232 131123 331121 241112 214121 124211 2331112';

function drawCardBarcode() {
  const widths = [...CARD_BARCODE.replaceAll(' ', '')].map(Number);
  const pixels = Buffer.concat(widths.map((width, index) => Buffer.alloc(width, index % 2 === 0 ? 0 : WHITE)));
  return sharp(pixels, { raw: { width: pixels.length, height: 1, channels: 1 } })
    .resize(pixels.length * 4, 160, { kernel: 'nearest', fit: 'fill' })
    .png()
    .toBuffer();
}

/** A browser whose camera shows `picture` for five seconds, then nothing for four, in a loop. */
async function launchWithCamera(picture: Buffer, videoFile: string) {
  const canvas = sharp({ create: { width: WIDTH, height: HEIGHT, channels: 3, background: 'white' } });
  const luma = await sharp(
    await canvas
      .composite([{ input: picture }])
      .png()
      .toBuffer(),
  )
    .extractChannel(0)
    .raw()
    .toBuffer();
  const buildFrames = (plane: Buffer, seconds: number) =>
    Array(seconds * FRAMES_PER_SECOND)
      .fill([Buffer.from('FRAME\n'), plane, Buffer.alloc(plane.length / 2, 128)])
      .flat();
  const header = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F${FRAMES_PER_SECOND}:1 Ip A1:1 C420jpeg\n`);
  writeFileSync(
    videoFile,
    Buffer.concat([header, ...buildFrames(luma, 5), ...buildFrames(Buffer.alloc(luma.length, WHITE), 4)]),
  );

  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${videoFile}`],
  });
  const page = await browser.newPage({ permissions: ['camera'] });
  return { browser, page, faults: collectPageFaults(page) };
}

test('10. Counter serve', async ({ page, school }, testInfo) => {
  const pupil = await school.createPupil();
  await pupil.bookDish(await school.publishDish(TODAY));
  await school.setTime(TODAY, '12:07');
  await page.emulateMedia({ colorScheme: 'dark' });
  await openAs(page, school, pupil, '/card');
  const pass = await page.getByRole('img', { name: 'QR code' }).screenshot();
  const counter = await launchWithCamera(pass, testInfo.outputPath('pass.y4m'));
  const result = counter.page.getByTestId('scan-result');

  await openAs(counter.page, school, school.manager, '/counter');
  await expect(result).toContainText(/Served at 12:07.*Léa Weber · 5C2.*Baked salmon/, { timeout: 30_000 });
  // The pass is still in view.
  await counter.page.waitForTimeout(2000);
  expect(await result.textContent()).not.toContain('Already');

  await expect(result).toContainText('Already served at 12:07', { timeout: 30_000 });
  await expect(getText(page, /^Served$/)).toBeVisible();
  expect(counter.faults).toEqual([]);
  await counter.browser.close();
});

test('a card is linked by scanning its barcode', async ({ school }, testInfo) => {
  const { browser, page } = await launchWithCamera(await drawCardBarcode(), testInfo.outputPath('card.y4m'));
  await openAs(page, school, await school.createUser(), '/card');

  await getButton(page, 'Link card').click();
  await getButton(page, 'Scan the barcode').click();
  await expect(page.getByLabel('Card number')).toHaveValue('1234567890', { timeout: 30_000 });
  await getButton(page, 'Link card').click();

  await expect(getText(page, '1234 567 890')).toBeVisible();
  await browser.close();
});

test('with the camera denied, the app explains how to enable it and takes a typed number', async ({
  page,
  context,
  school,
}) => {
  await context.grantPermissions([]);
  await openAs(page, school, await school.createUser(), '/card');

  await getButton(page, 'Link card').click();
  await getButton(page, 'Scan the barcode').click();
  await expect(getText(page, 'allow the camera in the site settings')).toBeVisible();
  await fillFields(page, { 'Card number': '4021 775 308' });
  await getButton(page, 'Link card').click();

  await expect(getText(page, 'Active')).toBeVisible();
});
