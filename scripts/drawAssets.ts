// Draws everything in assets/. After a change: `node scripts/run.mjs scripts/drawAssets.ts`.
import { writeFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { PALETTES, SWATCHES } from '@/constants/theme';
import type { Palette } from '@/constants/theme';
import { findBrowser } from './browser';

const { light, dark } = PALETTES;

/** A point on a canvas 100 across, with its origin in the middle, clockwise from the top. */
function polar(radius: number, degrees: number): [number, number] {
  const angle = (degrees * Math.PI) / 180;
  return [radius * Math.sin(angle), -radius * Math.cos(angle)];
}

function hexagon([x, y]: [number, number], radius: number, paint: string): string {
  const corners = [0, 60, 120, 180, 240, 300].map((degrees) => polar(radius, degrees));
  return `<polygon transform="translate(${x} ${y})" points="${corners.join(' ')}" ${paint}/>`;
}

const tick = (colour: string, width: number): string =>
  `<path d="M-7.5 0.5l5 5 10-11" fill="none" stroke="${colour}" stroke-width="${width}"/>`;

/** A tick in a hexagon, with three tasks in orbit. */
function mark({ solid, onSolid, card }: Palette, swatch = (colour: string) => colour): string {
  const outlined = (fill: string): string => `fill="${fill}" stroke="${solid}" stroke-width="1.6"`;
  return [
    ...[44, 30].map((radius) => `<circle r="${radius}" ${outlined(card)}/>`),
    hexagon([0, 0], 18, outlined(solid)),
    tick(onSolid, 3.4),
    hexagon(polar(44, 45), 7.5, outlined(swatch(SWATCHES.red))),
    hexagon(polar(30, 140), 6.5, outlined(swatch(SWATCHES.green))),
    hexagon(polar(44, 250), 7.5, outlined(swatch(SWATCHES.yellow))),
  ].join('');
}

const scaled = (scale: number, shapes: string): string =>
  `<g transform="scale(${scale})">${shapes}</g>`;

const square = (fill: string): string =>
  `<rect x="-50" y="-50" width="100" height="100" fill="${fill}"/>`;

/** Android reads only the opacity of these icons, so what is black in `shapes` is cut out. */
const stencil = (shapes: string): string =>
  `<mask id="cut">${shapes}</mask><g mask="url(#cut)">${square('white')}</g>`;

const GRADIENT = `<linearGradient id="page" x2="0.4" y2="1"><stop stop-color="${light.gradient[0]}"/><stop offset="1" stop-color="${light.gradient[1]}"/></linearGradient>`;
const WHITE = { ...light, solid: 'white', onSolid: 'black', card: 'none' };
/** Launchers crop an adaptive icon to as little as the middle 61%. */
const ADAPTIVE = 0.56;
const badge = (fill: string, ink: string): string =>
  scaled(2.6, hexagon([0, 0], 18, `fill="${fill}"`) + tick(ink, 4));

const PICTURES: Record<string, [size: number, shapes: string]> = {
  icon: [1024, GRADIENT + square('url(#page)') + scaled(0.84, mark(light))],
  'icon-foreground': [1024, scaled(ADAPTIVE, mark(light))],
  'icon-monochrome': [
    1024,
    stencil(
      scaled(
        ADAPTIVE,
        mark(WHITE, () => 'white'),
      ),
    ),
  ],
  'splash-light': [720, scaled(0.96, mark(light))],
  'splash-dark': [720, scaled(0.96, mark(dark))],
  'notification-icon': [96, stencil(badge('white', 'black'))],
  favicon: [96, badge(dark.solid, dark.onSolid)],
};

/** One second of 16-bit mono PCM. */
function silence(): Buffer {
  const rate = 8000;
  const wav = Buffer.alloc(44 + rate * 2);
  wav.write('RIFF');
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  // The format's length; PCM, one channel; samples and bytes a second; 2 bytes, 16 bits a sample.
  [16, 0x1_0001, rate, rate * 2, 0x10_0002].forEach((word, at) =>
    wav.writeUInt32LE(word, 16 + at * 4),
  );
  wav.write('data', 36);
  wav.writeUInt32LE(rate * 2, 40);
  return wav;
}

async function drawAssets(): Promise<void> {
  writeFileSync('assets/silence.wav', silence());
  const browser = await chromium.launch({ executablePath: findBrowser() });
  const page = await browser.newPage();
  for (const [name, [size, shapes]] of Object.entries(PICTURES)) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(
      `<body style="margin:0"><svg viewBox="-50 -50 100 100" stroke-linejoin="round" stroke-linecap="round" style="display:block">${shapes}</svg>`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void drawAssets();
