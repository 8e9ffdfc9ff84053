export const space = { xs: 4, sm: 8, gap: 12, md: 16, screen: 20, lg: 24, xl: 32 } as const;

export const radius = { button: 12, well: 14, card: 16, large: 24, pill: 999 } as const;

export const size = {
  touch: 44,
  well: 46,
  headerButton: 38,
  tileWidth: 140,
  readableWidth: 640,
  /** From this window width, the navigator and the controls sit side by side. */
  unfolded: 600,
} as const;
