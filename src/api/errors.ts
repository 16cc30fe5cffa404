/** No answer arrived, so the outcome of a write is unknown. */
export class ConnectionError extends Error {}
