import { readFileSync } from 'node:fs';

import { launchChromium } from '../e2e/launchChromium';

const IMAGE_SIZE_PX = 1024;
const ICON_VIEW_BOX = '0 0 1024 1024';
// A launcher shows the central 72 dp of a 108 dp layer.
const ADAPTIVE_ICON_VIEW_BOX = '-256 -256 1536 1536';

/** Each of `layerIds` is an element id in assets/artwork.svg. */
const IMAGES = [
  { name: 'icon', viewBox: ICON_VIEW_BOX, layerIds: ['light-background', 'trace'] },
  { name: 'icon-dark', viewBox: ICON_VIEW_BOX, layerIds: ['dark-background', 'trace'] },
  { name: 'adaptive-icon-background', viewBox: ADAPTIVE_ICON_VIEW_BOX, layerIds: ['light-background'] },
  { name: 'adaptive-icon-foreground', viewBox: ADAPTIVE_ICON_VIEW_BOX, layerIds: ['trace'] },
  { name: 'adaptive-icon-monochrome', viewBox: ADAPTIVE_ICON_VIEW_BOX, layerIds: ['trace-shape'] },
  { name: 'splash', viewBox: ICON_VIEW_BOX, layerIds: ['mark'] },
];

async function renderAssets(): Promise<void> {
  const artwork = readFileSync('assets/artwork.svg', 'utf8');
  const browser = await launchChromium();
  try {
    const page = await browser.newPage({ viewport: { width: IMAGE_SIZE_PX, height: IMAGE_SIZE_PX } });
    for (const { name, viewBox, layerIds } of IMAGES) {
      const layers = layerIds.map((layerId) => `<use href="#${layerId}" />`).join('');
      // The artwork follows the image, below the viewport, only to supply its definitions.
      await page.setContent(
        `<body style="margin: 0"><svg display="block" viewBox="${viewBox}">${layers}</svg>${artwork}</body>`,
      );
      await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void renderAssets();
