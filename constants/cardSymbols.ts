export const COLOR_ICONS = { red: 'pencil', yellow: 'sync', green: 'checkmark-circle' } as const;

export const TYPE_SYMBOLS = { zh: '中', en: 'EN' } as const;
