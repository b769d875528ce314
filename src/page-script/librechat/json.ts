// The server's JSON is read field by field, because a schema library would not fit the bundle.

export type JsonObject = Record<string, unknown>

export function toObject(value: unknown): JsonObject {
  return typeof value === 'object' && value !== null ? (value as JsonObject) : {}
}

export function toObjects(value: unknown): JsonObject[] {
  return Array.isArray(value) ? value.map(toObject) : []
}

export function toText(value: unknown): string {
  return typeof value === 'string' ? value : ''
}
