export const space = { xs: 4, sm: 8, ms: 12, md: 16, lg: 24, xl: 32 } as const;

export const size = {
  /** The least that a thumb can hit. */
  target: 44,
  control: 48,
  titleBar: 56,
  /** From this width on: a side rail, two columns and dialogs. */
  wide: 768,
} as const;
