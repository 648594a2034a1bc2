export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20 };
export const RADIUS = { input: 12, button: 14, card: 16, gradientCard: 20, pill: 999 };
export const MIN_TOUCH_SIZE = 44;

export const TEXT_VARIANTS = {
  caption: { fontSize: 12, lineHeight: 16 },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  secondary: { fontSize: 13, lineHeight: 18 },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21 },
  strong: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  large: { fontSize: 17, lineHeight: 24 },
  section: { fontSize: 17, lineHeight: 22, fontWeight: '700' },
  metric: { fontSize: 21, lineHeight: 26, fontWeight: '700' },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  amount: { fontSize: 30, lineHeight: 36, fontWeight: '700' },
  display: { fontSize: 38, lineHeight: 46, fontWeight: '700' },
};

const SHARED_COLORS = {
  primary: '#5563d6',
  gradientEnd: '#764ba2',
  onPrimary: '#ffffff',
  onPrimaryTint: 'rgba(255, 255, 255, 0.18)',
  onLight: '#4c51bf',
  call: '#047857',
  destructive: '#dc2626',
  sidebar: '#1e1b4b',
  sidebarIcon: '#c7d2fe',
  sidebarSelected: 'rgba(255, 255, 255, 0.12)',
  sidebarBorder: 'rgba(99, 102, 241, 0.3)',
  brandBadge: '#fbbf24',
  backdrop: 'rgba(0, 0, 0, 0.6)',
};

/** A tone is a text color with a matching background, `<tone>Tint`, on which it keeps a contrast of 4.5. */
export const THEMES = {
  light: {
    scheme: 'light',
    colors: {
      ...SHARED_COLORS,
      background: '#f5f7fa',
      surface: '#ffffff',
      border: '#e5e7eb',
      text: '#1f2937',
      textSecondary: '#5b6275',
      accent: '#4c51bf',
      success: '#047857',
      warning: '#92400e',
      danger: '#b91c1c',
      neutral: '#5b6275',
      accentTint: '#e4e5f6',
      successTint: '#e3f1ec',
      warningTint: '#f9edd6',
      dangerTint: '#f7e3e3',
      neutralTint: '#eaecf0',
      toast: '#1e1b4b',
    },
    gradientShadow: '0 8px 20px rgba(85, 99, 214, 0.28)',
  },
  dark: {
    scheme: 'dark',
    colors: {
      ...SHARED_COLORS,
      background: '#0f0e17',
      surface: '#1a1625',
      border: '#2d2640',
      text: '#ffffff',
      textSecondary: '#a5a3b8',
      accent: '#a29bfe',
      success: '#34d399',
      warning: '#fbbf24',
      danger: '#f87171',
      neutral: '#a5a3b8',
      accentTint: '#2e2a46',
      successTint: '#1d3236',
      warningTint: '#3c2f25',
      dangerTint: '#3b2430',
      neutralTint: '#2d2a3a',
      toast: '#353057',
    },
    gradientShadow: '0 8px 20px rgba(85, 99, 214, 0.22)',
  },
};
