import { StyleSheet } from 'react-native';
import Svg, { Defs, Line, RadialGradient, Rect, Stop } from 'react-native-svg';

const BAR_AND_GAP_WIDTHS = '2 2 1 3 4 2 1 2 3 3 2 1 1 3 4 2 2 2 1 1 3 4';

/** A barcode label in a dim warehouse, in place of a camera image. */
export default function CameraScene({ isTorchOn }) {
  return (
    <Svg style={StyleSheet.absoluteFill} width="100%" height="100%">
      <Defs>
        <RadialGradient id="cameraLight" cx="50%" cy="36%" r="70%">
          <Stop offset="0" stopColor={isTorchOn ? '#A9B4BC' : '#55646F'} />
          <Stop offset="1" stopColor="#111A22" />
        </RadialGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#cameraLight)" />
      <Svg x="50%" y="36%" overflow="visible">
        <Rect x={-85} y={-40} width={170} height={80} rx={4} fill="#F1F1EC" />
        <Line
          x1={-72}
          x2={72}
          stroke="#1B1B1B"
          strokeWidth={58}
          strokeDasharray={BAR_AND_GAP_WIDTHS}
        />
      </Svg>
    </Svg>
  );
}
