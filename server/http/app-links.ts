import { DELETE_ACCOUNT_PATH, SIGN_IN_PATH } from '../../contract/api-constants';
import type { ServerPlugin } from '../context';

/** The association files with which iOS and Android open emailed links and autofill in the app. */
export const appLinkRoutes: ServerPlugin = async (server, { configuration }) => {
  const { appleAppIds, androidApp } = configuration;

  if (appleAppIds.length > 0) {
    const components = [SIGN_IN_PATH, DELETE_ACCOUNT_PATH].map((path) => ({ '/': path }));
    server.get('/.well-known/apple-app-site-association', async () => ({
      applinks: { details: [{ appIDs: appleAppIds, components }] },
      webcredentials: { apps: appleAppIds },
    }));
  }

  if (androidApp) {
    server.get('/.well-known/assetlinks.json', async () => [
      {
        relation: [
          'delegate_permission/common.handle_all_urls',
          'delegate_permission/common.get_login_creds',
        ],
        target: {
          namespace: 'android_app',
          package_name: androidApp.packageName,
          sha256_cert_fingerprints: androidApp.certificateFingerprints,
        },
      },
    ]);
  }
};
