type PlaceSearchErrorReason = 'offline' | 'timeout' | 'refused';

export class PlaceSearchError extends Error {
  override readonly name = 'PlaceSearchError';
  readonly reason: PlaceSearchErrorReason;

  constructor(reason: PlaceSearchErrorReason, message: string, options?: ErrorOptions) {
    super(message, options);
    this.reason = reason;
  }
}
