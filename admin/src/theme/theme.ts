import { alpha, createTheme, type CSSVariablesResolver } from '@mantine/core';

const CLOSE_BUTTON_PROPS = { 'aria-label': 'Close' };
const DIALOG_PROPS = {
  padding: 'lg',
  closeButtonProps: CLOSE_BUTTON_PROPS,
  overlayProps: { color: '#030712', backgroundOpacity: 0.45 },
};
const DIALOG_STYLES = { title: { fontSize: 18, fontWeight: 600 } };

// prettier-ignore
const colors = {
  blue: ['#EFF6FF', '#DBEAFE', '#BFDBFE', '#93C5FD', '#60A5FA', '#3B82F6', '#2563EB', '#1D4ED8', '#1E40AF', '#1E3A8A'],
  green: ['#ECFDF5', '#D1FAE5', '#A7F3D0', '#6EE7B7', '#34D399', '#10B981', '#047857', '#065F46', '#065F46', '#064E3B'],
  yellow: ['#FFFBEB', '#FEF3C7', '#FDE68A', '#FCD34D', '#FBBF24', '#F59E0B', '#B45309', '#92400E', '#92400E', '#78350F'],
  red: ['#FEF2F2', '#FEE2E2', '#FECACA', '#FCA5A5', '#F87171', '#EF4444', '#DC2626', '#B91C1C', '#991B1B', '#7F1D1D'],
  gray: ['#F9FAFB', '#F3F4F6', '#E5E7EB', '#E5E7EB', '#D1D5DB', '#9CA3AF', '#6B7280', '#374151', '#1F2937', '#111827'],
  dark: ['#F9FAFB', '#D1D5DB', '#9CA3AF', '#6B7280', '#374151', '#2D3748', '#182130', '#1F2937', '#111827', '#030712'],
} as const;

export const theme = createTheme({
  colors,
  black: colors.gray[9],
  primaryShade: 6,
  defaultRadius: 'md',
  radius: { md: '10px', lg: '12px' },
  cursorType: 'pointer',
  respectReducedMotion: true,
  fontFamily: '"Inter Variable", system-ui, sans-serif',
  headings: {
    sizes: {
      h1: { fontSize: '28px', fontWeight: '700' },
      h2: { fontSize: '18px', fontWeight: '600' },
      h3: { fontSize: '15px', fontWeight: '600' },
    },
  },
  components: {
    Badge: {
      defaultProps: {
        variant: 'light',
        tt: 'none',
        fw: 600,
        fz: 'xs',
        h: 24,
        miw: 'max-content',
      },
    },
    Drawer: {
      defaultProps: { position: 'right', size: 'lg', ...DIALOG_PROPS },
      styles: DIALOG_STYLES,
    },
    EmptyState: { defaultProps: { variant: 'light', py: 'xl' } },
    InputWrapper: {
      defaultProps: {
        inputWrapperOrder: ['label', 'input', 'error', 'description'],
      },
      styles: { label: { marginBottom: 4 } },
    },
    Modal: {
      defaultProps: { centered: true, radius: 'lg', ...DIALOG_PROPS },
      styles: DIALOG_STYLES,
    },
    Notification: {
      defaultProps: { withBorder: true, closeButtonProps: CLOSE_BUTTON_PROPS },
    },
    Card: {
      defaultProps: {
        withBorder: true,
        radius: 'lg',
        padding: 'lg',
        bg: 'var(--mantine-color-body)',
      },
    },
  },
});

/** Mantine's dark tints are darker than this theme's cards. */
const DARK_TINTS = Object.fromEntries(
  Object.entries(colors).flatMap(([name, shades]) => [
    [`--mantine-color-${name}-light`, alpha(shades[5], 0.18)] as const,
    [`--mantine-color-${name}-light-hover`, alpha(shades[5], 0.26)] as const,
    [`--mantine-color-${name}-light-color`, shades[3]] as const,
  ]),
);

export const resolveCssVariables: CSSVariablesResolver = () => ({
  variables: {},
  light: {
    '--page-background': colors.gray[0],
    '--mantine-color-placeholder': colors.gray[6],
  },
  dark: {
    ...DARK_TINTS,
    '--page-background': colors.dark[8],
    '--mantine-color-placeholder': colors.dark[2],
    '--mantine-color-error': colors.red[4],
  },
});
