import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { createThemedStyles, fonts, radii, useTheme } from '@/theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { INPUT_HEIGHT } from './TextInput';

interface SearchFieldProps {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChange: (value: string) => void;
}

/** Not Paper's `TextInput`, whose label animation adds about 15% to the time to open a list. */
export function SearchField({ label, value, onChange }: SearchFieldProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, isFocused && styles.focusedField]}>
      <Icon icon={Search} style={styles.icon} />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondaryText}
        selectionColor={colors.primary}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        style={styles.input}
      />
      {value ? (
        <IconButton
          icon={X}
          label="Clear"
          color="secondary"
          onPress={() => onChange('')}
        />
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 2,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focusedField: { borderColor: colors.primary },
  icon: { position: 'absolute', left: 13 },
  input: {
    flex: 1,
    // Above the icon, so that a tap on the icon focuses the input.
    zIndex: 1,
    minWidth: 0,
    minHeight: INPUT_HEIGHT - 2,
    paddingLeft: 43,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
}));
