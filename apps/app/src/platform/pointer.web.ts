export const hasTouchScreen = matchMedia('(pointer: coarse)').matches;
