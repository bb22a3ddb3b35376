import * as contracts from '@tiltwatch/contracts';
import { format } from 'prettier';
import * as z from 'zod';

type JsonSchema = z.core.JSONSchema.JSONSchema;

const NAMED_TYPES = {
  Device: contracts.deviceSchema,
  SteeringState: contracts.steeringStateSchema,
  Preset: contracts.presetSchema,
  TourState: contracts.tourStateSchema,
  OutputState: contracts.outputStateSchema,
  AudioLevels: contracts.audioLevelsSchema,
  Alarm: contracts.alarmSchema,
  Photo: contracts.photoSchema,
  Recording: contracts.recordingSchema,
  DeviceSettings: contracts.deviceSettingsSchema,
  FirmwareJob: contracts.firmwareJobSchema,
  DeviceJobs: contracts.deviceJobsSchema,
};

const SECTIONS: Record<string, Record<string, contracts.Endpoint>> = {
  'Signing in': contracts.authEndpoints,
  Devices: contracts.deviceEndpoints,
  'Live picture': contracts.liveEndpoints,
  Steering: { ...contracts.steeringEndpoints, ...contracts.presetEndpoints },
  'Talk, siren and light': contracts.controlEndpoints,
  Alarms: contracts.alarmEndpoints,
  Media: contracts.mediaEndpoints,
  'Settings and jobs': { ...contracts.settingsEndpoints, ...contracts.maintenanceEndpoints },
  Events: contracts.eventEndpoints,
};

const INTRODUCTION = `# API reference

Generated from \`packages/contracts\` by \`npm run docs:api\`.

Calls take and return JSON, with \`Authorization: Bearer <vmsToken>\` unless marked otherwise. A URL in a reply is a path to
append to the server address. A list is \`{items, nextCursor}\`, and an error is \`{code, message}\`.

The checks run in this order: the token (401), another user's device or anything that belongs to it (404), the permission
(403), the device's capabilities and state (409), and the input (400).`;

const convertSchema = (schema: z.ZodType, io: 'input' | 'output') => {
  const { $schema, ...jsonSchema } = z.toJSONSchema(schema, { io });
  return jsonSchema;
};
const typeNames = new Map(
  Object.entries(NAMED_TYPES).map(([name, schema]) => [
    JSON.stringify(convertSchema(schema, 'output')),
    name,
  ]),
);
const formatCode = (text: string) => `\`${text.replaceAll('|', '\\|')}\``;

function listFields({ properties = {}, required = [] }: JsonSchema) {
  return Object.entries(properties as Record<string, JsonSchema>).map(([name, schema]) => ({
    name: required.includes(name) ? name : `${name}?`,
    schema,
  }));
}

function describeType(schema: JsonSchema): string {
  const { type, minimum, maximum = Number.MAX_SAFE_INTEGER } = schema;
  const typeName = typeNames.get(JSON.stringify(schema));
  if (typeName) return typeName;
  if (schema.anyOf) return schema.anyOf.map(describeType).join(' | ');
  if (schema.enum) return schema.enum.map((value) => JSON.stringify(value)).join(' | ');
  if (schema.const) return JSON.stringify(schema.const);
  if (type === 'array') return `[${describeType(schema.items as JsonSchema)}]`;
  if (type === 'object')
    return `{${listFields(schema)
      .map((field) => `${field.name}: ${describeType(field.schema)}`)
      .join(', ')}}`;
  const range = maximum < Number.MAX_SAFE_INTEGER ? ` ${minimum}..${maximum}` : '';
  return (schema.format ?? [type].flat().join(' | ')) + range;
}

function renderTable(headings: string[], rows: string[][]): string {
  return [headings, headings.map(() => '---'), ...rows]
    .map((cells) => `| ${cells.join(' | ')} |`)
    .join('\n');
}

function renderEndpoint(endpoint: contracts.Endpoint): string {
  const {
    access,
    capabilities,
    requiresOnline,
    query,
    body,
    response,
    mediaType = '204',
  } = endpoint;
  const accessTexts = {
    public: 'no current token',
    view: '',
    manage: 'the manage permission',
    grant: 'only the grant in its URL',
  };
  const needs = [
    accessTexts[access],
    capabilities && `the capability ${capabilities.join(' or ')}`,
    requiresOnline && 'an online device',
  ].filter(Boolean);
  const details = [
    needs.length > 0 && `Needs: ${needs.join(', ')}`,
    query && `Query: \`${describeType(convertSchema(query, 'input'))}\``,
    body && `Body: \`${describeType(convertSchema(body, 'input'))}\``,
    `Reply: \`${response ? describeType(convertSchema(response, 'output')) : mediaType}\``,
  ];
  return `### \`${endpoint.method} ${endpoint.path}\`\n\n${endpoint.summary}\n\n- ${details.filter(Boolean).join('\n- ')}`;
}

function renderNamedType([name, schema]: [string, z.ZodType]): string {
  const rows = listFields(convertSchema(schema, 'output')).map((field) => [
    formatCode(field.name),
    formatCode(describeType(field.schema)),
    field.schema.description ?? '',
  ]);
  return `### ${name}\n\n${renderTable(['Field', 'Type', 'Note'], rows)}`;
}

function renderErrors(): string {
  const entries = Object.entries(contracts.ERROR_STATUS);
  const listCodes = (status: number) =>
    entries.filter((entry) => entry[1] === status).map(([code]) => formatCode(code));
  const statuses = [...new Set(Object.values(contracts.ERROR_STATUS))];
  return renderTable(
    ['Status', 'Codes'],
    statuses.map((status) => [String(status), listCodes(status).join(', ')]),
  );
}

export function renderApiReference(): Promise<string> {
  const blocks = [
    INTRODUCTION,
    ...Object.entries(SECTIONS).flatMap(([title, endpoints]) => [
      `## ${title}`,
      ...Object.values(endpoints).map(renderEndpoint),
    ]),
    'Each message is one of:',
    contracts.feedEventSchema.options
      .map((event) => `- \`${describeType(convertSchema(event, 'output'))}\``)
      .join('\n'),
    '## Types',
    ...Object.entries(NAMED_TYPES).map(renderNamedType),
    '## Errors',
    renderErrors(),
    '## Limits',
    renderTable(
      ['Limit', 'Value'],
      Object.entries(contracts.LIMITS).map(([name, value]) => [formatCode(name), String(value)]),
    ),
  ];
  return format(blocks.join('\n\n'), { parser: 'markdown' });
}
