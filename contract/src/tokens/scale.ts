export const space = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 24, xl: 32, xxl: 48 } as const;
export const radius = { xs: 4, sm: 8, md: 12, lg: 16, pill: 999 } as const;
export const fontSize = { caption: 12, body: 14, lead: 16, section: 18, heading: 20, tabTitle: 26 } as const;
export const controlHeight = { small: 36, medium: 44, large: 52 } as const;
export const iconStyle = { size: 22, stroke: 1.5, activeStroke: 2 } as const;
export const touchTarget = 44;
export const consoleSidebarWidth = 240;
