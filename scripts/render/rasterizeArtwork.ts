import { renderAsync } from '@resvg/resvg-js';

import { fontFamilies } from '../../src/constants/theme';
import {
  type Artwork,
  type ArtworkNode,
  formatTransform,
  getBaselineOffset,
} from '../../src/lib/artwork/artwork';
import type { Size } from '../../src/lib/geometry/rectangle';

const FONT_FILES = Object.values(fontFamilies).map((family) => `assets/fonts/${family}.ttf`);

const FONT_ATTRIBUTES = {
  regular: { fontWeight: 400 },
  regularItalic: { fontWeight: 400, fontStyle: 'italic' },
  medium: { fontWeight: 500 },
  mediumItalic: { fontWeight: 500, fontStyle: 'italic' },
};

function formatTag(name: string, attributes: object, content = ''): string {
  const pairs = Object.entries(attributes).map(
    ([key, value]) => `${key.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`)}="${value}"`,
  );
  return `<${name} ${pairs.join(' ')}>${content}</${name}>`;
}

function formatNode(node: ArtworkNode): string {
  switch (node.kind) {
    case 'path':
      return formatTag('path', { d: node.d, ...node.style });
    case 'text': {
      const { font, ...style } = node.style;
      const position = {
        transform: formatTransform(node.pose),
        y: getBaselineOffset(style.fontSize),
      };
      return formatTag('text', { ...position, ...style, ...FONT_ATTRIBUTES[font] }, node.text);
    }
    case 'group':
      return formatTag(
        'g',
        { transform: formatTransform(node.pose, node.scale) },
        node.children.map(formatNode).join(''),
      );
  }
}

/** Renders `artwork` of `size` points to a PNG with `pixelRatio` pixels to the point. */
export async function rasterizeArtwork(
  artwork: Artwork,
  { width, height }: Size,
  pixelRatio: number,
  background?: string,
): Promise<Buffer> {
  const rootAttributes = {
    xmlns: 'http://www.w3.org/2000/svg',
    width,
    height,
    fill: 'none',
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
    fontFamily: 'Inter',
    textAnchor: 'middle',
  };
  const image = await renderAsync(
    formatTag('svg', rootAttributes, artwork.map(formatNode).join('')),
    {
      background,
      fitTo: { mode: 'zoom', value: pixelRatio },
      font: { fontFiles: FONT_FILES, loadSystemFonts: false },
    },
  );
  return image.asPng();
}
