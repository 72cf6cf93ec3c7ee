import { once } from 'es-toolkit';
import type { FastifySchemaCompiler } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';

/** Validates with Zod's compiled parser, which is built at the route's first request. */
export const compileValidator: FastifySchemaCompiler<z.ZodType> = (route) => {
  const getValidator = once(() => validatorCompiler({ ...route, schema: z.compile(route.schema) }));
  return (input: unknown) => getValidator()(input);
};
