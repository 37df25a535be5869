import { memo } from 'react';

import { ArtworkLayer } from './ArtworkView';
import { buildElementArtwork } from '../../lib/artwork/elementArtwork';
import type { ElementList } from '../../lib/diagram/diagram';
import type { Display } from '../../lib/instruments/display';
import type { MarkResult } from '../../lib/marking/markResult';

interface ElementLayerProps extends Display {
  readonly elements: ElementList;
  readonly result: MarkResult | null;
}

/** The finished elements and their feedback marks. A pointer move never renders it. */
export const ElementLayer = memo(function ElementLayer({
  elements,
  result,
  ...display
}: ElementLayerProps) {
  return (
    <ArtworkLayer
      artwork={buildElementArtwork(elements, result, display)}
      size={display.viewport}
    />
  );
});
