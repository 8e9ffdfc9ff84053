import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { brand } from '../../theme/colors';

interface Props {
  size: number;
  children: ReactNode;
}

const RINGS = [1.7, 2.7, 3.9, 5.3];

/** A square picture with rings of light spreading beyond it. */
export function Glow({ size, children }: Props): ReactNode {
  return (
    <View style={[styles.glow, { width: size, height: size }]}>
      {RINGS.map((ring) => (
        <View
          key={ring}
          style={[
            styles.ring,
            { width: size * ring, height: size * ring, borderRadius: size * ring },
          ]}
        />
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  glow: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', backgroundColor: brand.glassFaint },
});
