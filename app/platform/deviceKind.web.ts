/** The web app also runs in a phone's browser. */
export const DEVICE_KIND = matchMedia('(pointer: coarse)').matches ? 'phone' : 'computer';
