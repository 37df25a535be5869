import { memo } from 'react';

import { ArtworkView } from './ArtworkView';
import { buildThumbnailArtwork } from '../../lib/artwork/elementArtwork';
import type { ElementList } from '../../lib/diagram/diagram';

const SMALL = { size: { width: 76, height: 62 }, inkScale: 0.6 };
const LARGE = { size: { width: 280, height: 170 }, inkScale: 1 };

interface ThumbnailProps {
  readonly elements?: ElementList;
  readonly isLarge?: boolean;
}

export const Thumbnail = memo(function Thumbnail({
  elements = [],
  isLarge = false,
}: ThumbnailProps) {
  const { size, inkScale } = isLarge ? LARGE : SMALL;
  return <ArtworkView artwork={buildThumbnailArtwork(elements, size, inkScale)} size={size} />;
});
