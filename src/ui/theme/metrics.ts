export const spacing = { xxs: 4, xs: 6, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radius = {
  table: 4,
  badge: 8,
  field: 12,
  button: 14,
  card: 16,
  panel: 24,
  full: 999,
} as const;

export const TOUCH_TARGET_SIZE = 44;
export const DISABLED_OPACITY = 0.38;

/** Width limit of sheets and list screens on tablets. */
export const MAX_CONTENT_WIDTH = 520;

/** Font scale above which layouts stack, and at which tabs and canvas labels stop growing. */
export const LARGE_TEXT_FONT_SCALE = 1.3;
export const MAX_FONT_SCALE = 2;
