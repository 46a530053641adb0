/** The paths of emailed links; `contract/api-constants.ts` defines them. */
const LINK_PATHS = ['/sign-in', '/delete-account'];

/** Lets emailed links to the build's server open the app, and iOS autofill that server's passwords. */
module.exports = function withAppLinks(config) {
  const serverAddress = process.env.EXPO_PUBLIC_API_URL;
  if (!serverAddress?.startsWith('https://')) return config;
  const host = new URL(serverAddress).hostname;
  const intentFilter = {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: LINK_PATHS.map((path) => ({ scheme: 'https', host, path })),
  };
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${host}`, `webcredentials:${host}`] },
    android: { ...config.android, intentFilters: [intentFilter] },
  };
};
