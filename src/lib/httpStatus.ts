/** A proxy's answer while the server behind it is down. */
export function isGatewayError(statusCode: number): boolean {
  return statusCode >= 502 && statusCode <= 504
}
