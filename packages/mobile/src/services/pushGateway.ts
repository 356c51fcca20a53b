// Delivery of notifications to a user, independent of any push vendor.

export interface PushPayload {
  title: string;
  body: string;
}

export interface PushGateway {
  register(token: string): Promise<void>;
  send(userId: string, payload: PushPayload): Promise<void>;
}
