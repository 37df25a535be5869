import { ArtworkView } from './ArtworkView';
import { useWindowClass } from '../../hooks/useWindowClass';
import { buildCompassIllustration } from '../../lib/artwork/brandArtwork';

export function CompassIllustration() {
  const diameter = useWindowClass().isShort ? 96 : 200;
  return (
    <ArtworkView
      artwork={buildCompassIllustration(diameter)}
      size={{ width: diameter, height: diameter }}
    />
  );
}
