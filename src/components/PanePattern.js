import { StyleSheet, View } from 'react-native';

import PanePatternImage from '../assets/panePattern.svg';

const ASPECT_RATIO = 300 / 330;

/** Translucent panes in the top right corner of a navy parent. */
export default function PanePattern({ height = 330, style }) {
  return (
    <View aria-hidden style={[styles.pattern, style]}>
      <PanePatternImage width={height * ASPECT_RATIO} height={height} />
    </View>
  );
}

const styles = StyleSheet.create({
  pattern: { position: 'absolute', top: 0, right: 0, pointerEvents: 'none' },
});
