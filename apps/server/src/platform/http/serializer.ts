import { once } from 'es-toolkit';
import type { FastifySerializerCompiler } from 'fastify';
import { z } from 'zod';

/**
 * Validates a reply and drops the fields that its schema lacks. The type provider's own serializer
 * encodes, which bypasses Zod's compiled parser and is several times slower on a large reply.
 */
export const compileSerializer: FastifySerializerCompiler<z.ZodType> = ({ schema }) => {
  const getCompiledSchema = once(() => z.compile(schema));
  return (body) => JSON.stringify(getCompiledSchema().parse(body));
};
