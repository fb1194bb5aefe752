/** Embedded in the phone app by the expo-font plugin. */
export const fontFamily: string = 'Onest';
