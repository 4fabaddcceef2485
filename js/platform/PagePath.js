// A phone's screens have no addresses.
export const pagePath = null;
