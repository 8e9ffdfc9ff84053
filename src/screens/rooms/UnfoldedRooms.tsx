import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ControlsPanel } from '../../components/panel/ControlsPanel';
import { RoomNavigator } from '../../components/rooms/RoomNavigator';
import { RoomPills } from '../../components/rooms/RoomPills';
import { clamp } from '../../domain/range';
import { useWindowPane } from '../../hooks/useLayout';
import { useTheme } from '../../hooks/useTheme';
import { brand } from '../../theme/colors';
import { space } from '../../theme/metrics';
import { HomeHeader } from './HomeHeader';

/** The navigator and the controls side by side. */
export function UnfoldedRooms(): ReactNode {
  const { border } = useTheme();
  const insets = useSafeAreaInsets();
  const whole = useWindowPane();
  const [navigatorHeight, setNavigatorHeight] = useState(useWindowDimensions().height / 2);

  const split = Math.round(clamp(whole.width * 0.42, 300, 520));

  return (
    <View testID="side-by-side" style={styles.panes}>
      <View style={{ width: split, paddingBottom: Math.max(insets.bottom, space.sm) }}>
        <HomeHeader />
        <View
          style={styles.navigator}
          onLayout={({ nativeEvent }) => setNavigatorHeight(nativeEvent.layout.height)}
        >
          <RoomNavigator pane={{ ...whole, width: split }} height={navigatorHeight} />
        </View>
        <RoomPills />
      </View>
      <View style={styles.controls}>
        {/* The status bar's text is white across both panes. */}
        <View style={{ height: insets.top, backgroundColor: brand.navy }} />
        <ControlsPanel
          pane={{ ...whole, width: whole.width - split }}
          frameTitle={(title) => <View style={styles.title}>{title}</View>}
        />
      </View>
      <View style={[styles.crease, { top: insets.top, left: split, backgroundColor: border }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  navigator: { flex: 1, overflow: 'hidden' },
  controls: { flex: 1 },
  title: { paddingTop: space.gap, paddingBottom: space.sm },
  crease: { position: 'absolute', bottom: 0, width: 1 },
});
