/** Geometry of the captain's armband, shared by `BrandMark` and the icon generator. */
export const BRAND_MARK = {
  viewBox: '0 0 100 100',
  transform: 'rotate(-10 50 50)',
  bandPath: 'M14 28Q50 37 86 28V68Q50 77 14 68Z',
  seamsPath: 'M13 34Q50 43 87 34M13 62Q50 71 87 62',
  seamWidth: 2,
  letterPath: 'M54.6 50V49.6A4.6 4.6 0 0 0 45.4 49.6V55.4A4.6 4.6 0 0 0 54.6 55.4V55',
  letterWidth: 3.6,
} as const;
