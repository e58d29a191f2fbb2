import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import FirstLoadGate from '../../components/FirstLoadGate';
import ActionCards from '../../components/home/ActionCards';
import FirstStepsCard from '../../components/home/FirstStepsCard';
import HomeHeader from '../../components/home/HomeHeader';
import HomeLists from '../../components/home/HomeLists';
import HomeTiles from '../../components/home/HomeTiles';
import Shortcuts from '../../components/home/Shortcuts';
import SyncBanner from '../../components/SyncBanner';
import { useLayout } from '../../hooks/useLayout';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { radius, sizes, spacing, useColors } from '../../theme';

const HEADER_OVERLAP = 46;

export default function HomeScreen() {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { isWide } = useLayout();
  const refreshProps = usePullToRefresh(useSyncStatus().refresh);
  const headerColor = { backgroundColor: colors.header };
  const pageColor = { backgroundColor: colors.page };

  return (
    <View style={[styles.fill, pageColor]}>
      <View style={[styles.overscrollBackground, headerColor]} />
      <HomeHeader columnStyle={styles.column} />
      <ScrollView
        refreshControl={
          <RefreshControl tintColor={colors.text.onBrand} {...refreshProps} />
        }
        contentContainerStyle={[
          styles.content,
          pageColor,
          isWide && { paddingBottom: insets.bottom + spacing.lg },
        ]}
      >
        <View
          style={[
            styles.headerExtension,
            !isWide && styles.roundedExtension,
            headerColor,
          ]}
        />
        <View style={[styles.column, styles.sections]}>
          <ActionCards />
          <SyncBanner style={styles.banner} />
          <FirstLoadGate skeletonStyle={styles.skeleton}>
            <HomeTiles />
            <FirstStepsCard />
            <HomeLists />
          </FirstLoadGate>
          {!isWide && <Shortcuts />}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // Keeps the header in one piece while iOS pulls the content down.
  overscrollBackground: { ...StyleSheet.absoluteFill, bottom: '50%' },
  content: { flexGrow: 1, paddingBottom: spacing.lg },
  headerExtension: {
    position: 'absolute',
    top: 0,
    width: '100%',
    height: HEADER_OVERLAP,
  },
  roundedExtension: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.pageMaxWidth,
    paddingHorizontal: spacing.lg,
  },
  sections: { gap: spacing.md },
  banner: { borderRadius: radius.card },
  skeleton: { margin: 0 },
});
