import type { Firestore } from 'firebase-admin/firestore';
import {
  onCall,
  type CallableFunction,
  type CallableOptions,
  type CallableRequest,
} from 'firebase-functions/https';
import { mixed, type Schema } from 'yup';
import { parseRequest } from './callables';
import { limitRequestBody } from './limitRequestBody';
import type { ServerContext } from './ServerContext';

/** The schema of a callable that takes no parameters. */
export const emptyRequestSchema = mixed().nullable();

/** The `authorize` of a callable that also serves signed-out callers. */
export async function allowAnyCaller(): Promise<null> {
  return null;
}

interface CallableDefinition<Context, Caller, Request, Response> extends CallableOptions {
  /** Returns the caller, or throws if they may not call this function. */
  authorize: (database: Firestore, request: CallableRequest) => Promise<Caller>;
  schema: Schema<Request>;
  handleRequest: (context: Context, caller: Caller, request: Request) => Promise<Response>;
}

/** Every callable is defined here, so that none can skip the check of its caller or of its request. */
export function defineCallable<Context extends ServerContext, Caller, Request, Response>(
  context: Context,
  {
    authorize,
    schema,
    handleRequest,
    ...options
  }: CallableDefinition<Context, Caller, Request, Response>,
): CallableFunction<unknown, Promise<Response>> {
  const callable = onCall(options, async (request) => {
    const caller = await authorize(context.database, request);
    return handleRequest(context, caller, parseRequest(schema, request.data));
  });
  return limitRequestBody(callable);
}
