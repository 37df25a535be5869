import { writeFile } from 'node:fs/promises';

import { rasterizeArtwork } from './rasterizeArtwork';
import { colors } from '../../src/constants/theme';
import { type Artwork, createGroup, createPath } from '../../src/lib/artwork/artwork';
import { buildLogoArtwork } from '../../src/lib/artwork/brandArtwork';
import { buildRoundedRectangle } from '../../src/lib/artwork/pathData';

const ICON_SIZE = 1024;
/** Android's launcher masks an adaptive icon to the middle two thirds of its layer. */
const ADAPTIVE_LOGO_FRACTION = 0.62;

function buildCenteredLogo(fraction: number) {
  const inset = (ICON_SIZE * (1 - fraction)) / 2;
  return createGroup(
    { position: { x: inset, y: inset }, rotationDeg: 0 },
    buildLogoArtwork(ICON_SIZE * fraction),
  );
}

function buildTile(cornerRadius: number): Artwork {
  const bounds = { left: 0, top: 0, right: ICON_SIZE, bottom: ICON_SIZE };
  return [
    createPath(buildRoundedRectangle(bounds, cornerRadius), { fill: colors.primary }),
    buildCenteredLogo(1),
  ];
}

async function writeIcon(fileName: string, artwork: Artwork) {
  const png = await rasterizeArtwork(artwork, { width: ICON_SIZE, height: ICON_SIZE }, 1);
  await writeFile(`assets/icons/${fileName}`, png);
}

void writeIcon('icon.png', buildTile(0));
void writeIcon('splash.png', buildTile(ICON_SIZE * 0.22));
void writeIcon('adaptive-foreground.png', [buildCenteredLogo(ADAPTIVE_LOGO_FRACTION)]);
