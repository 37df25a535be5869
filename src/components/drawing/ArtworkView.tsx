import { memo } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { G, Path, Svg, Text } from 'react-native-svg';

import { fontFamilies } from '../../constants/theme';
import {
  type Artwork,
  type ArtworkNode,
  formatTransform,
  getBaselineOffset,
} from '../../lib/artwork/artwork';
import type { Size } from '../../lib/geometry/rectangle';

function renderNode(node: ArtworkNode, index: number) {
  switch (node.kind) {
    case 'path':
      return (
        <Path
          key={index}
          d={node.d}
          fill="none"
          strokeLinecap="round"
          strokeLinejoin="round"
          {...node.style}
        />
      );
    case 'text': {
      const { font, fontSize, fill } = node.style;
      return (
        <G key={index} transform={formatTransform(node.pose)}>
          <Text
            y={getBaselineOffset(fontSize)}
            textAnchor="middle"
            fontFamily={fontFamilies[font]}
            fontSize={fontSize}
            fill={fill}
          >
            {node.text}
          </Text>
        </G>
      );
    }
    case 'group':
      return (
        <G key={index} transform={formatTransform(node.pose, node.scale)}>
          <ArtworkNodes artwork={node.children} />
        </G>
      );
  }
}

/** Memoised, so moving an instrument changes its group's transform and not the scale inside it. */
const ArtworkNodes = memo(function ArtworkNodes({ artwork }: { readonly artwork: Artwork }) {
  return <>{artwork.map(renderNode)}</>;
});

interface ArtworkViewProps {
  readonly artwork: Artwork;
  readonly size: Size;
  readonly style?: StyleProp<ViewStyle>;
}

/**
 * One SVG root. Any change redraws all of it, so parts that change separately each need their own.
 */
export function ArtworkView({ artwork, size: { width, height }, style }: ArtworkViewProps) {
  return (
    <View aria-hidden style={[styles.view, { width, height }, style]}>
      {artwork.length > 0 && (
        <Svg width={width} height={height}>
          <ArtworkNodes artwork={artwork} />
        </Svg>
      )}
    </View>
  );
}

/** An ArtworkView at the top left of its parent, over its earlier siblings. */
export function ArtworkLayer(props: Omit<ArtworkViewProps, 'style'>) {
  return <ArtworkView style={styles.layer} {...props} />;
}

const styles = StyleSheet.create({
  view: { pointerEvents: 'none', userSelect: 'none' },
  layer: { position: 'absolute', left: 0, top: 0 },
});
