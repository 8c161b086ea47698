export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24} as const;

export const radius = {input: 14, button: 16, card: 20, hero: 24, sheet: 28, pill: 999} as const;

export const sizes = {touchTarget: 44, control: 52, tabBar: 64, tabBarInset: 14} as const;
