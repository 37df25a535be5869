import { memo } from 'react';

import { ArtworkView } from './ArtworkView';
import { buildThumbnailArtwork } from '../../lib/artwork/elementArtwork';
import type { ElementList } from '../../lib/diagram/diagram';

const THUMBNAIL_SIZE = { width: 76, height: 62 };

export const Thumbnail = memo(function Thumbnail({
  elements = [],
}: {
  readonly elements?: ElementList;
}) {
  return (
    <ArtworkView artwork={buildThumbnailArtwork(elements, THUMBNAIL_SIZE)} size={THUMBNAIL_SIZE} />
  );
});
