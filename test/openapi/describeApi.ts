// The OpenAPI document, made from the schemas that the controllers declare.
import swagger from '@fastify/swagger';
import type { Context } from '@pupitre/backend';
import { errorSchema } from '@pupitre/core/schemas';
import Fastify from 'fastify';
import { jsonSchemaTransform, serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { version } from '../../backend/package.json';
import { PUBLIC_ROUTES } from '../../backend/src/config/publicRoutes';
import { controllers } from '../../backend/src/controllers';
import type { App } from '../../backend/src/http/app';

export async function describeApi(context: Context) {
  const app = Fastify().setValidatorCompiler(validatorCompiler).setSerializerCompiler(serializerCompiler);
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Pupitre', version },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform({ schema = {}, ...route }) {
      const response = { ...(schema.response as object), default: errorSchema };
      const security = PUBLIC_ROUTES.has(route.url) ? [] : [{ bearer: [] }];
      return jsonSchemaTransform({
        ...route,
        schema: { ...schema, response, security, hide: route.url.endsWith('*') },
      });
    },
  });
  for (const controller of controllers) app.register(async (scope: App) => controller(scope, context));
  await app.ready();
  return app.swagger();
}
