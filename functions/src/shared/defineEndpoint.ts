import type { Response } from 'express';
import {
  onRequest,
  type HttpsFunction,
  type HttpsOptions,
  type Request,
} from 'firebase-functions/https';
import { limitRequestBody } from './limitRequestBody';

export interface EndpointDefinition<Context> extends HttpsOptions {
  handleRequest: (context: Context, request: Request, response: Response) => Promise<void> | void;
  /** Returns the JSON that answers a body past the limits, where callers expect their own format. */
  buildRefusal?: (message: string) => object;
}

/** Every HTTP function that is not a callable is defined here, so that none can skip the body limits. */
export function defineEndpoint<Context>(
  context: Context,
  { handleRequest, buildRefusal, ...options }: EndpointDefinition<Context>,
): HttpsFunction {
  return limitRequestBody(
    onRequest(options, (request, response) => handleRequest(context, request, response)),
    buildRefusal,
  );
}
