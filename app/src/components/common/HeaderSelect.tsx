import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSession, useSiteNameGetter } from '@/hooks/common';
import { MAX_CONTROL_FONT_SCALE, spacing } from '@/theme';
import { Icon } from './Icon';
import { SelectSheet, type SelectOption } from './SelectSheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface HeaderSelectProps<Value> {
  title: string;
  options: readonly SelectOption<Value>[];
  value: Value;
  onSelect: (value: Value) => void;
}

/** A screen's subtitle that filters its content. A single option is plain text. */
export function HeaderSelect<Value>(props: HeaderSelectProps<Value>) {
  const { title, options, value } = props;
  const [isOpen, setIsOpen] = useState(false);
  const hasChoice = options.length > 1;
  const label = (options.find((option) => option.value === value) ?? options[0])
    ?.label;
  const text = (
    <Text
      variant={hasChoice ? 'label' : 'small'}
      color={hasChoice ? 'primary' : 'secondary'}
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      style={styles.text}
    >
      {label}
    </Text>
  );
  if (!hasChoice) return text;
  return (
    <>
      <Touchable
        aria-label={`${title}: ${label}`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        {text}
        <Icon icon={ChevronDown} color="primary" size={16} />
      </Touchable>
      {isOpen && <SelectSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

interface SiteSelectProps {
  /** `undefined` selects all of the user's sites. */
  value: string | undefined;
  onSelect: (siteId: string | undefined) => void;
  /** Omits the option for all sites. */
  isRequired?: boolean;
}

export function SiteSelect({ isRequired, ...props }: SiteSelectProps) {
  const { siteIds } = useSession().user;
  const getSiteName = useSiteNameGetter();
  const values =
    isRequired || siteIds.length < 2 ? siteIds : [undefined, ...siteIds];
  return (
    <HeaderSelect
      {...props}
      title="Site"
      options={values.map((value) => ({ value, label: getSiteName(value) }))}
    />
  );
}

const styles = StyleSheet.create({
  // The touch target extends over the title, which makes it 44 px tall.
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginTop: -spacing.section,
    paddingTop: spacing.section,
  },
  text: { flexShrink: 1 },
});
