import { getLocales } from 'expo-localization';

export const locale = {
  /** Returns the ISO 3166-1 alpha-2 code of the phone's region, or null. */
  getRegionCode() {
    const { regionCode } = getLocales()[0];
    // A locale can also name a numeric area, such as 419 for Latin America.
    return regionCode?.length === 2 ? regionCode : null;
  },
};
