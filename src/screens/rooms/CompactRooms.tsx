import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Touchable } from '../../components/common/Touchable';
import { ControlsPanel } from '../../components/panel/ControlsPanel';
import { RoomNavigator } from '../../components/rooms/RoomNavigator';
import { RoomPills } from '../../components/rooms/RoomPills';
import { clamp } from '../../domain/range';
import { useWindowPane } from '../../hooks/useLayout';
import { usePanelDrag } from '../../hooks/usePanelDrag';
import { useTheme } from '../../hooks/useTheme';
import { radius, size, space } from '../../theme/metrics';
import { HomeHeader } from './HomeHeader';

/** The navigator above a panel that slides up over it. */
export function CompactRooms(): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const pane = useWindowPane();
  const navigatorHeight = Math.round(clamp(useWindowDimensions().height * 0.35, 236, 400));
  const { expanded, openness, pan, toggle } = usePanelDrag(navigatorHeight);

  const fade = useAnimatedStyle(() => ({ opacity: 1 - openness.get() }));
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - openness.get()) * navigatorHeight }],
  }));

  function underHandle(title: ReactElement): ReactNode {
    return (
      <GestureDetector gesture={pan}>
        <View collapsable={false} style={styles.grip}>
          {title}
          <Touchable
            draggable
            aria-label={t(expanded ? 'panel.retract' : 'panel.expand')}
            aria-expanded={expanded}
            onPress={toggle}
            style={styles.handle}
          >
            <View style={[styles.handleBar, { backgroundColor: theme.textQuiet }]} />
          </Touchable>
        </View>
      </GestureDetector>
    );
  }

  return (
    <>
      <HomeHeader />
      <View style={styles.body}>
        <Animated.View aria-hidden={expanded} style={fade}>
          <RoomNavigator pane={pane} height={navigatorHeight} />
        </Animated.View>
        <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: theme.page }, slide]}>
          <RoomPills />
          <View
            style={[styles.sheet, { borderColor: theme.border, boxShadow: theme.raisedShadow }]}
          >
            <ControlsPanel
              // Retracted, the panel's foot is off screen, so its list needs that much more room.
              pane={{ ...pane, bottom: pane.bottom + (expanded ? 0 : navigatorHeight) }}
              frameTitle={underHandle}
            />
          </View>
        </Animated.View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, overflow: 'hidden' },
  sheet: {
    flex: 1,
    marginTop: space.xs,
    borderTopLeftRadius: radius.large,
    borderTopRightRadius: radius.large,
    borderTopWidth: 1,
    overflow: 'hidden',
  },
  grip: { paddingTop: space.gap },
  handle: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    width: 72,
    height: size.touch,
    alignItems: 'center',
  },
  handleBar: { width: 38, height: 5, marginTop: 7, borderRadius: radius.pill, opacity: 0.5 },
});
