export type Tone =
  'neutral' | 'primary' | 'success' | 'warning' | 'danger' | 'violet' | 'pink';

export interface ToneColors {
  /** Icons, card edges and chart marks. Its contrast is too low for text. */
  accent: string;
  /** At least 4.5:1 on `tint`, `background`, `surface` and `surfaceVariant`. */
  text: string;
  tint: string;
}

const lightColors = {
  background: '#F9FAFB',
  surface: '#FFFFFF',
  surfaceVariant: '#F3F4F6',
  outline: '#E5E7EB',
  inputOutline: '#8B93A1',
  text: '#111827',
  /** For `background` and `surface` only. On other fills use `tones.neutral.text`. */
  secondaryText: '#6B7280',
  primary: '#2563EB',
  primaryFill: '#2563EB',
  successFill: '#047857',
  warningFill: '#B45309',
  dangerFill: '#DC2626',
  /** Text and icons on each `…Fill` colour. */
  onFill: '#FFFFFF',
  backdrop: 'rgba(17, 24, 39, 0.5)',
};

export interface Theme {
  isDark: boolean;
  colors: typeof lightColors;
  tones: Record<Tone, ToneColors>;
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  tones: {
    neutral: { accent: '#9CA3AF', text: '#4B5563', tint: '#F3F4F6' },
    primary: { accent: '#2563EB', text: '#1D4ED8', tint: '#E5EEFF' },
    success: { accent: '#10B981', text: '#047857', tint: '#DDF8EC' },
    warning: { accent: '#F59E0B', text: '#92400E', tint: '#FEF3C7' },
    danger: { accent: '#EF4444', text: '#B91C1C', tint: '#FEE7E7' },
    violet: { accent: '#8B5CF6', text: '#6D28D9', tint: '#EFEBFE' },
    pink: { accent: '#EC4899', text: '#BE185D', tint: '#FCE9F4' },
  },
};

export const darkTheme: Theme = {
  isDark: true,
  colors: {
    ...lightColors,
    background: '#111827',
    surface: '#1F2937',
    surfaceVariant: '#374151',
    outline: '#374151',
    inputOutline: '#6B7280',
    text: '#F9FAFB',
    secondaryText: '#9CA3AF',
    primary: '#3B82F6',
    backdrop: 'rgba(0, 0, 0, 0.65)',
  },
  tones: {
    neutral: { accent: '#6B7280', text: '#D1D5DB', tint: '#374151' },
    primary: { accent: '#3B82F6', text: '#93C5FD', tint: '#233A5E' },
    success: { accent: '#10B981', text: '#6EE7B7', tint: '#1A4243' },
    warning: { accent: '#F59E0B', text: '#FCD34D', tint: '#453B28' },
    danger: { accent: '#EF4444', text: '#FCA5A5', tint: '#492C37' },
    violet: { accent: '#8B5CF6', text: '#C4B5FD', tint: '#363460' },
    pink: { accent: '#EC4899', text: '#F9A8D4', tint: '#482F4B' },
  },
};

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  card: 16,
  screen: 20,
  section: 24,
} as const;

export const radii = { control: 12, group: 16, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
