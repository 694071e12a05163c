/** Limits in code points. The server enforces the same ones. */
export const MAX_LENGTHS = {
  locationName: 120,
  address: 500,
  homepage: 2000,
  phone: 40,
  email: 254,
  infoText: 5000,
  categoryName: 40,
  iconKey: 40,
} as const;
