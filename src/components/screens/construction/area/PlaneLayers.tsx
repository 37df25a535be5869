import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { buildDraftArtwork } from '../../../../lib/artwork/toolArtwork';
import { ORIGIN } from '../../../../lib/geometry/point';
import { toPlanePoint, toScreenPoint, type Viewport } from '../../../../lib/geometry/viewport';
import { getIdleState } from '../../../../lib/tools/toolState';
import { ArtworkLayer } from '../../../drawing/ArtworkView';
import { ElementLayer } from '../../../drawing/ElementLayer';
import { Plane } from '../../../drawing/Plane';
import { useConstruction, useToolState } from '../constructionContext';

interface LayerProps {
  /** The viewport that the layers are drawn for. It does not change during a pinch or a pan. */
  readonly renderedViewport: Viewport;
}

/** Follows a pinch or a pan with a transform, so that its children are redrawn only on release. */
function ViewportTransform({
  renderedViewport,
  children,
}: LayerProps & { readonly children: ReactNode }) {
  const viewport = useToolState((state) => state.viewport);
  const { x, y } = toScreenPoint(viewport, toPlanePoint(renderedViewport, ORIGIN));
  const transform = [
    { translateX: x },
    { translateY: y },
    { scale: viewport.scale / renderedViewport.scale },
  ];
  return (
    <View style={[StyleSheet.absoluteFill, styles.transformed, { transform }]}>{children}</View>
  );
}

function DraftLayer({ renderedViewport }: LayerProps) {
  const toolState = useToolState((state) => state);
  return (
    <ArtworkLayer
      artwork={buildDraftArtwork({ ...toolState, viewport: renderedViewport })}
      size={renderedViewport}
    />
  );
}

export function PlaneLayers() {
  const viewport = useToolState((state) => getIdleState(state).viewport);
  const elements = useToolState((state) => state.elements);
  const isLeftHanded = useToolState((state) => state.isLeftHanded);
  const isProjectorMode = useToolState((state) => state.isProjectorMode);
  const result = useConstruction((state) => state.result);
  return (
    <ViewportTransform renderedViewport={viewport}>
      <Plane viewport={viewport}>
        <ElementLayer
          elements={elements}
          result={result}
          viewport={viewport}
          isLeftHanded={isLeftHanded}
          isProjectorMode={isProjectorMode}
        />
        <DraftLayer renderedViewport={viewport} />
      </Plane>
    </ViewportTransform>
  );
}

const styles = StyleSheet.create({
  transformed: { transformOrigin: 'top left' },
});
