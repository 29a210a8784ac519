import { writeFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { findBrowser } from '../../scripts/browser';

/** Chromium's fake camera plays a Motion JPEG file, and one JPEG is such a file. */
export const cameraArguments = (file: string) => [
  '--use-fake-device-for-media-stream',
  `--use-file-for-fake-video-capture=${file}`,
];

/** Renders `lines` as a slightly crooked printed page, for the camera to see. */
export async function printPage(file: string, lines: string[]) {
  const browser = await chromium.launch({ executablePath: findBrowser(), args: [] });
  const page = await browser.newPage({ viewport: { width: 1280, height: 960 } });
  await page.setContent(
    `<body style="background: #ece8df; color: #222; font: 46px/1.5 serif; padding: 90px">
      <div style="rotate: 1.5deg">${lines.join('<br>')}</div>`,
  );
  writeFileSync(file, await page.screenshot({ type: 'jpeg' }));
  await browser.close();
}
