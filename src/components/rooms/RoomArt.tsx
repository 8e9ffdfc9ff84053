import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { brand } from '../../theme/colors';
import { Icon } from '../common/Icon';
import { roomIcon } from './roomIcon';

interface Props {
  name: string;
  width: number;
  height: number;
}

const RINGS = [1.7, 2.7, 3.9, 5.3];

/** The picture of a room that has no photo: its icon, with rings of light around it. */
export function RoomArt({ name, width, height }: Props): ReactNode {
  const size = Math.min(width, height) * 0.3;
  const centre = { left: width * (width > height ? 0.74 : 0.5), top: height * 0.42 };
  return (
    <View style={[styles.centre, centre]}>
      {RINGS.map((ring) => (
        <View
          key={ring}
          style={[
            styles.ring,
            { width: size * ring, height: size * ring, borderRadius: size * ring },
          ]}
        />
      ))}
      <View style={[styles.icon, { width: size * 2, height: size * 2 }]}>
        <Icon name={roomIcon(name)} size={size} color={brand.onNavy} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centre: {
    position: 'absolute',
    width: 0,
    height: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { position: 'absolute', backgroundColor: brand.glassFaint },
  icon: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
});
