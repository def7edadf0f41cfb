import { Router } from 'express';

export interface AppLinkSettings {
  applicationId: string;
  appleTeamId?: string;
  androidCertificateFingerprints: string[];
}

/** Serves the files with which iOS and Android verify that the app may open invitation links. */
export function createAppLinkRouter(settings: AppLinkSettings): Router {
  const { applicationId, appleTeamId, androidCertificateFingerprints } = settings;
  const router = Router();
  if (appleTeamId) {
    const details = [
      { appIDs: [`${appleTeamId}.${applicationId}`], components: [{ '/': '/i/*' }] },
    ];
    router.get('/apple-app-site-association', (_request, response) =>
      response.json({ applinks: { details } }),
    );
  }
  if (androidCertificateFingerprints.length > 0) {
    const statement = {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: applicationId,
        sha256_cert_fingerprints: androidCertificateFingerprints,
      },
    };
    router.get('/assetlinks.json', (_request, response) => response.json([statement]));
  }
  return router;
}
