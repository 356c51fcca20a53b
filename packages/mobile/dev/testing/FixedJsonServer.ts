// A stand-in for the API. It answers search, routes and POIs with fixed JSON,
// and any other call with what a test registers.

import { AxiosError, type AxiosAdapter } from 'axios';
import type { ErrorCode, ErrorDetail } from '../../src/services/api.generated';
import { FIXED_RESPONSES } from '../fixtures/fixedResponses';

export interface RecordedRequest {
  /** Method and path, such as `POST /routes`. */
  endpoint: string;
  params: Record<string, unknown>;
  body: unknown;
  authorization: unknown;
}

/** A failure that a responder returns. Without a status, no response arrives. */
export class Failure {
  constructor(
    readonly status?: number,
    readonly code?: ErrorCode,
    readonly details: ErrorDetail[] = []
  ) {}
}

type Responder = (request: RecordedRequest) => unknown;

const matchesEndpoint = (pattern: string, endpoint: string): boolean =>
  new RegExp(`^${pattern.replaceAll('*', '[^/]+')}$`).test(endpoint);

export class FixedJsonServer {
  private readonly requests: RecordedRequest[] = [];
  private readonly responders: { pattern: string; respond: Responder }[] = [];

  constructor() {
    Object.entries(FIXED_RESPONSES).forEach(([pattern, body]) =>
      this.respondTo(pattern, () => body)
    );
  }

  /** `*` in `pattern` matches one path segment. The latest responder wins. */
  respondTo(pattern: string, respond: Responder): void {
    this.responders.unshift({ pattern, respond });
  }

  listRequests(pattern: string): RecordedRequest[] {
    return this.requests.filter(({ endpoint }) =>
      matchesEndpoint(pattern, endpoint)
    );
  }

  readonly axiosAdapter: AxiosAdapter = async config => {
    const request = {
      endpoint: `${config.method?.toUpperCase()} ${config.url}`,
      params: config.params ?? {},
      body:
        typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      authorization: config.headers.Authorization,
    };
    this.requests.push(request);
    const responder = this.responders.find(({ pattern }) =>
      matchesEndpoint(pattern, request.endpoint)
    );
    const result = responder
      ? await responder.respond(request)
      : new Failure(404, 'not_found');
    const response = {
      status: 200,
      statusText: '',
      headers: {},
      config,
      data: result,
    };
    if (!(result instanceof Failure)) return response;

    const { status, code, details } = result;
    const errorResponse = status
      ? { ...response, status, data: { code, message: '', details } }
      : undefined;
    throw new AxiosError(
      `${request.endpoint} failed`,
      undefined,
      config,
      null,
      errorResponse
    );
  };
}
