import type {systemRoutes} from '@finalka/domain/system/routes';
import type {ServerModule} from '../serverModule';

export const systemModule: ServerModule<typeof systemRoutes> = {
  routes: {
    getClientConfig: async ({config, smsSender}) => ({
      isSmsEnabled: smsSender !== null,
      publicUrl: config.PUBLIC_URL,
      operatorName: config.OPERATOR_NAME,
      operatorContact: config.OPERATOR_CONTACT,
      mapTiles: config.MAP_TILE_URL
        ? {
            urlTemplate: config.MAP_TILE_URL,
            attribution: config.MAP_TILE_ATTRIBUTION,
          }
        : null,
    }),
    listCities: async ({cities}, {query}) => cities.search(query),
    getCity: async ({cities}, {params}) => cities.get(params.id),
  },
};
