export const STATUS_STYLES = {
  valid: { tint: 'green', icon: 'checkmark-circle' },
  duplicate: { tint: 'yellow', icon: 'copy' },
  invalid: { tint: 'red', icon: 'alert-circle' },
  heading: { tint: 'neutral', icon: 'remove-circle-outline' },
} as const;
