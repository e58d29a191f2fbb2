import { memo } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { glassColors, useColors } from '../theme';

const VIEW_BOX_SIZE = 48;
const LONG_SIDE = 32;
const MIN_SIDE = 14;
const DEFAULT_ASPECT_RATIO = 4 / 3;
const MAX_EDGE_OFFSET = 6;

function getPaneGeometry({ widthMm, heightMm, thicknessMm }) {
  const aspectRatio =
    widthMm > 0 && heightMm > 0 ? widthMm / heightMm : DEFAULT_ASPECT_RATIO;
  const width = Math.max(MIN_SIDE, LONG_SIDE * Math.min(1, aspectRatio));
  const height = Math.max(MIN_SIDE, LONG_SIDE / Math.max(1, aspectRatio));
  const edgeOffset = Math.min(
    MAX_EDGE_OFFSET,
    1 + (Number(thicknessMm) || 0) / 4,
  );
  return {
    width,
    height,
    edgeOffset,
    x: (VIEW_BOX_SIZE - width - edgeOffset) / 2,
    y: (VIEW_BOX_SIZE - height + edgeOffset) / 2,
  };
}

/** A pane with the product's aspect ratio, glass tint and an edge that grows with thickness. */
function ProductThumbnail({ product, size = 48 }) {
  const colors = useColors();
  const { face, edge } =
    glassColors.get(product.glassType) ?? glassColors.get('clear');
  const { x, y, width, height, edgeOffset } = getPaneGeometry(product);
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}
    >
      <Rect
        width={VIEW_BOX_SIZE}
        height={VIEW_BOX_SIZE}
        rx={12}
        fill={colors.tint.default}
      />
      <Rect
        x={x + edgeOffset}
        y={y - edgeOffset}
        width={width}
        height={height}
        rx={1.5}
        fill={edge}
        opacity={0.55}
      />
      <Rect
        x={x}
        y={y}
        width={width}
        height={height}
        rx={1.5}
        fill={face}
        stroke={edge}
      />
      <Path
        d={`M${x + 3.5} ${y + 9.5}l6 -6M${x + 7} ${y + 11}l5 -5`}
        stroke={colors.text.onBrand}
        strokeWidth={1.4}
        strokeLinecap="round"
      />
    </Svg>
  );
}

export default memo(ProductThumbnail);
