import { createTheme } from '@mantine/core';

// Hints go below their inputs, so that inputs side by side stay level.
const INPUT_SETTINGS = {
  defaultProps: { size: 'md', inputWrapperOrder: ['label', 'input', 'error', 'description'] },
};

export const theme = createTheme({
  fontFamily: '"IBM Plex Sans Arabic", system-ui, sans-serif',
  headings: {
    fontWeight: '600',
    sizes: {
      h1: { fontSize: '1.875rem', lineHeight: '1.4' },
      h2: { fontSize: '1.25rem', lineHeight: '1.5' },
      h3: { fontSize: '1.0625rem', lineHeight: '1.6' },
    },
  },
  lineHeights: { sm: '1.6', md: '1.65' },
  primaryColor: 'teal',
  primaryShade: 7,
  colors: {
    // prettier-ignore
    teal: ['#F0FDFA', '#CCFBF1', '#99F6E4', '#5EEAD4', '#2DD4BF', '#14B8A6', '#0D9488', '#0F766E', '#115E59', '#134E4A'],
    // prettier-ignore
    dark: ['#F1F5F9', '#CBD5E1', '#A8B5C8', '#64748B', '#2A3752', '#222E48', '#161F33', '#161F33', '#0F172A', '#0B1220'],
  },
  black: '#0F172A',
  // Above this luminance, white text on a line's colour has a contrast below 4.5.
  luminanceThreshold: 0.183,
  radius: { md: '12px', lg: '16px', xl: '24px' },
  defaultRadius: 'md',
  spacing: { xs: '8px', sm: '12px', md: '16px', lg: '20px', xl: '32px' },
  respectReducedMotion: true,
  cursorType: 'pointer',
  components: {
    Button: { defaultProps: { size: 'md', radius: 'lg' } },
    ActionIcon: { defaultProps: { size: '44px', radius: 'lg', variant: 'subtle' } },
    Checkbox: { defaultProps: { size: 'md', radius: 'sm' } },
    InputWrapper: INPUT_SETTINGS,
    MultiSelect: INPUT_SETTINGS,
    NativeSelect: INPUT_SETTINGS,
    Textarea: INPUT_SETTINGS,
    TextInput: INPUT_SETTINGS,
  },
});
