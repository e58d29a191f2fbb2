import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '../hooks/useLayout';
import { DetailPaneContext } from '../hooks/useScreenPlacement';
import { useColors } from '../theme';
import PaneIllustration from './PaneIllustration';

const LIST_WIDTH = 400;

/** Shows `detail` beside `list` where both fit. With `isListOnly`, `list` fills the width. */
export default function SplitView({ list, detail, isListOnly = false }) {
  const colors = useColors();
  const isSplit = useLayout().hasDetailPane && !isListOnly;

  // Once shown, the pane stays mounted, so a rotation does not close a sheet it opened.
  const [isDetailMounted, setIsDetailMounted] = useState(isSplit);
  if (isSplit && !isDetailMounted) {
    setIsDetailMounted(true);
  }

  return (
    <View style={styles.row}>
      <View style={isSplit ? styles.listPane : styles.fill}>{list}</View>
      {isDetailMounted && (
        <View
          aria-hidden={!isSplit}
          style={[
            isSplit ? styles.detailPane : styles.offscreen,
            { borderColor: colors.border },
          ]}
        >
          <DetailPaneContext value={true}>
            {detail || (
              <View style={styles.noSelection}>
                <PaneIllustration />
              </View>
            )}
          </DetailPaneContext>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', overflow: 'hidden' },
  fill: { flex: 1 },
  listPane: { width: LIST_WIDTH },
  detailPane: { flex: 1, borderLeftWidth: 1 },
  offscreen: {
    position: 'absolute',
    right: '100%',
    width: '100%',
    height: '100%',
  },
  noSelection: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    opacity: 0.5,
  },
});
