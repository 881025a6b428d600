import type {FastifyInstance} from 'fastify';
import type {Config} from '../config';

const APPLICATION_ID = 'ru.finalka.app';

/** The files by which Android and iOS let share links open the installed app. */
export function registerAppLinks(
  app: FastifyInstance,
  {ANDROID_CERTIFICATE_FINGERPRINTS, APPLE_TEAM_ID}: Config,
): void {
  if (ANDROID_CERTIFICATE_FINGERPRINTS) {
    app.get('/.well-known/assetlinks.json', async () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: APPLICATION_ID,
          sha256_cert_fingerprints: ANDROID_CERTIFICATE_FINGERPRINTS,
        },
      },
    ]);
  }
  if (APPLE_TEAM_ID) {
    app.get('/.well-known/apple-app-site-association', async () => ({
      applinks: {
        details: [
          {
            appIDs: [`${APPLE_TEAM_ID}.${APPLICATION_ID}`],
            components: [{'/': '/tournaments/*'}, {'/': '/clubs/*'}],
          },
        ],
      },
    }));
  }
}
