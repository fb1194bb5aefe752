export const fontFamily: string = 'Onest, system-ui, sans-serif';
