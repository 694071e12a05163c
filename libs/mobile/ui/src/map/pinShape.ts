/** The outline of every pin and of the app icon. Its tip touches the bottom of the view box. */
export const PIN_SHAPE = {
  width: 40,
  height: 48,
  headCenterY: 19.5,
  path: 'M20 2a17.5 17.5 0 0 1 8.4 32.85l-6.75 10.1a2 2 0 0 1-3.3 0l-6.75-10.1A17.5 17.5 0 0 1 20 2z',
} as const;
