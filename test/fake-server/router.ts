import type { FakeAuthApi } from '@dev/fake-auth-api';
import type { InternalAxiosRequestConfig } from 'axios';

import type { HttpMethod, RequestOf, ResponseOf, RouteOf } from '@/api/operations';

import { Caller } from './caller';
import type { FakeDatabase } from './database';

type Handler<Method extends HttpMethod, Route extends RouteOf<Method>> = (
  request: RequestOf<Method, Route>,
  caller: Caller,
) => ResponseOf<Method, Route> | Promise<ResponseOf<Method, Route>>;

interface RegisteredRoute {
  method: HttpMethod;
  pattern: RegExp;
  handler: (request: never, caller: Caller) => unknown;
}

export class FakeRouter {
  private readonly routes: RegisteredRoute[] = [];

  constructor(
    readonly authApi: FakeAuthApi,
    readonly database: FakeDatabase,
  ) {}

  /** Registers a handler. A later one replaces an earlier one, so a test can stub a response. */
  addRoute<Method extends HttpMethod, Route extends RouteOf<Method>>(
    method: Method,
    route: Route,
    handler: Handler<Method, Route>,
  ) {
    const pattern = new RegExp(`^${route.replace(/\{(\w+)\}/g, '(?<$1>[0-9a-f-]+)')}$`);
    this.routes.unshift({ method, pattern, handler });
  }

  async dispatchRequest({ method, url = '', params, data, headers }: InternalAxiosRequestConfig) {
    const route = this.routes.find((other) => other.method === method && other.pattern.test(url));
    if (!route) throw new Error(`the fake server has no route for ${method} ${url}`);

    const body: unknown = typeof data === 'string' ? JSON.parse(data) : data;
    const request = { path: route.pattern.exec(url)?.groups, query: params ?? {}, body };
    return route.handler(request as never, new Caller(this.authApi, this.database, headers));
  }
}
