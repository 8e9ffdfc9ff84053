import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useLayout';
import { useTheme } from '../../hooks/useTheme';
import { joinParts } from '../../i18n/status';
import { size, space } from '../../theme/metrics';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconWell } from './IconWell';
import { Touchable } from './Touchable';

export interface IconRowProps {
  icon: IconName;
  color: string;
  solid?: boolean;
  title: string;
  detail?: string;
  trailing?: ReactNode;
  /** For rows of a fixed height. */
  lines?: number;
}

export function IconRow({
  icon,
  color,
  solid,
  title,
  detail,
  trailing,
  lines,
}: IconRowProps): ReactNode {
  const mostLines = useIsLargeText() ? undefined : 2;
  return (
    <View style={styles.row}>
      <IconWell icon={icon} color={color} solid={solid} size={40} />
      <View style={styles.text}>
        <AppText variant="label" numberOfLines={lines ?? mostLines}>
          {title}
        </AppText>
        {!!detail && (
          <AppText variant="detail" quiet numberOfLines={lines ? 1 : mostLines}>
            {detail}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
}

interface LinkRowProps extends IconRowProps {
  onPress: () => void;
  /** What VoiceOver reads, where the title and detail don't say it all. */
  label?: string;
  /** Makes it one of a set of choices, with a tick in place of the chevron. */
  chosen?: boolean;
}

export function LinkRow({ onPress, label, chosen, trailing, ...row }: LinkRowProps): ReactNode {
  const theme = useTheme();
  const tick = chosen ? 'checkmark-circle' : 'ellipse-outline';
  return (
    <Touchable
      aria-label={label ?? joinParts([row.title, row.detail], ', ')}
      aria-selected={chosen}
      onPress={onPress}
    >
      <IconRow
        {...row}
        trailing={
          <>
            {trailing}
            <Icon
              name={chosen === undefined ? 'chevron-forward' : tick}
              size={chosen === undefined ? 18 : 24}
              color={chosen ? theme.chosen : theme.textQuiet}
            />
          </>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: size.touch, flexDirection: 'row', alignItems: 'center', gap: space.gap },
  text: { flex: 1, gap: 2 },
});
