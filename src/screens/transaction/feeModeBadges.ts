export const FEE_MODE_BADGES = {
  AUTO: {label: 'auto', tone: 'success'},
  MANUAL: {label: 'manual', tone: 'warning'},
} as const;
