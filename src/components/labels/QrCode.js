import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { encode } from 'uqr';

function QrCode({ text, size, color }) {
  const code = encode(text, { ecc: 'M', border: 0 });
  const squares = code.data.flatMap((row, y) =>
    row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
  );
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${code.size} ${code.size}`}>
      <Path d={squares.join('')} fill={color} />
    </Svg>
  );
}

export default memo(QrCode);
