// Reads and validates a city file: an operator's description of a service area.
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { distanceUnitSchema } from '@evenfare/shared/contract/areas';
import {
  createTextSchema,
  currencySchema,
} from '@evenfare/shared/contract/primitives';
import moment from 'moment-timezone';
import { z } from 'zod';
import { cityPolygonSchema } from './cityPolygon.ts';
import { CityImportError, describeError } from './importError.ts';

const trimmedSchema = z.string().trim();

const nameSchema = z
  .string()
  .normalize()
  .transform(name => name.replace(/\s+/g, ' '))
  .refine(name => !/\p{Control}/u.test(name), 'Remove the control characters')
  .pipe(createTextSchema(1, 100));

const timeZoneSchema = trimmedSchema.transform((name, context) => {
  const zone = moment.tz.zone(name.replaceAll(' ', '_'));
  if (!zone) {
    context.addIssue(
      `Unknown time zone "${name}". Use an IANA name such as Europe/London`
    );
    return z.NEVER;
  }
  return zone.name;
});

const languageSchema = trimmedSchema
  .toLowerCase()
  .regex(/^[a-z]{2,3}([-_]\w+)*$/, 'Use an ISO 639 code such as en')
  .transform(languageTag => languageTag.replace(/[-_].*/, ''));

const emergencyNumberSchema = z
  .union([z.string(), z.number()])
  .transform(value => String(value).replace(/[\s-]/g, ''))
  .pipe(z.string().regex(/^\+?\d{2,15}$/, 'Use a phone number such as "112"'));

const cityFileSchema = z.object({
  name: nameSchema,
  map: trimmedSchema.regex(
    /\.(osm|pbf)$/i,
    'Name an uncompressed .osm or .osm.pbf file'
  ),
  country: trimmedSchema
    .toUpperCase()
    .regex(/^[A-Z]{2}$/, 'Use a two-letter ISO 3166 code'),
  languages: z.array(languageSchema),
  timeZone: timeZoneSchema,
  currency: currencySchema,
  distanceUnit: trimmedSchema.toLowerCase().pipe(distanceUnitSchema),
  drivingSide: trimmedSchema.toLowerCase().pipe(z.enum(['left', 'right'])),
  emergencyNumber: emergencyNumberSchema,
  polygon: cityPolygonSchema,
});

export type CityFile = Omit<z.output<typeof cityFileSchema>, 'map'> & {
  /** The absolute path of the OpenStreetMap extract. */
  mapPath: string;
};

async function readJsonFile(filePath: string): Promise<unknown> {
  try {
    const decoder = new TextDecoder('utf-8', { fatal: true });
    return JSON.parse(decoder.decode(await readFile(filePath)));
  } catch (error) {
    throw new CityImportError(
      `The city file ${filePath} cannot be read as UTF-8 JSON: ${describeError(error)}`
    );
  }
}

export async function readCityFile(filePath: string): Promise<CityFile> {
  const result = cityFileSchema.safeParse(await readJsonFile(filePath), {
    error: issue =>
      issue.input === undefined ? 'This field is missing' : undefined,
  });
  if (!result.success) {
    const problems = result.error.issues.map(
      issue => `  ${issue.path.join('.') || 'top level'}: ${issue.message}.`
    );
    throw new CityImportError(
      [`The city file ${filePath} is not valid:`, ...problems].join('\n')
    );
  }
  const { map, ...fields } = result.data;
  return {
    ...fields,
    mapPath: path.resolve(path.dirname(filePath), map.replaceAll('\\', '/')),
  };
}
