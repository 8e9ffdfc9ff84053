import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { Icon } from '../../components/common/Icon';
import { useTheme } from '../../hooks/useTheme';
import { radius, size, space } from '../../theme/metrics';
import { BAR_TEXT_SCALE, typography } from '../../theme/typography';

interface Props {
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  return (
    <View style={styles.field}>
      <TextInput
        role="searchbox"
        aria-label={t('search.field')}
        placeholder={t('search.field')}
        placeholderTextColor={theme.textQuiet}
        value={value}
        onChangeText={onChange}
        autoFocus
        autoCorrect={false}
        autoCapitalize="none"
        clearButtonMode="while-editing"
        returnKeyType="search"
        maxFontSizeMultiplier={BAR_TEXT_SCALE}
        style={[styles.input, { color: theme.text, backgroundColor: theme.card }]}
      />
      <View style={styles.icon}>
        <Icon name="search" size={18} color={theme.textQuiet} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'center', marginBottom: space.xs },
  input: {
    ...typography.field,
    minHeight: size.touch,
    paddingLeft: 40,
    paddingRight: space.gap,
    borderRadius: radius.button,
  },
  icon: { position: 'absolute', left: space.gap, pointerEvents: 'none' },
});
