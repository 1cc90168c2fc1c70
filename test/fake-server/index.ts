import { FakeAuthApi } from '@dev/fake-auth-api';
import type { AxiosAdapter, AxiosResponse, InternalAxiosRequestConfig } from 'axios';

import type { Problem } from '@/api/schema';
import { ApiError } from '@/lib/errors';

import { addAccountRoutes } from './accounts';
import { addActivityRoutes } from './activity';
import { addApparatusRoutes } from './apparatus';
import { addCertificationRoutes } from './certifications';
import { addIncidentRoutes } from './incidents';
import { addInspectionRoutes } from './inspections';
import { addMediaRoutes } from './media';
import { addMemberRoutes } from './members';
import { addOccupancyRoutes } from './occupancies';
import { addPingRoutes } from './pings';
import { addPrePlanRoutes } from './pre-plans';
import { addReportRoutes } from './reports';
import { FakeRouter } from './router';
import { addTrainingRoutes } from './training';

/** Wraps each request to the fake server, so that a test can drop it or its response. */
export type Interceptor = (
  request: InternalAxiosRequestConfig,
  forwardRequest: () => Promise<AxiosResponse>,
) => Promise<AxiosResponse>;

const ROUTE_GROUPS = [
  addAccountRoutes,
  addActivityRoutes,
  addApparatusRoutes,
  addCertificationRoutes,
  addIncidentRoutes,
  addInspectionRoutes,
  addMediaRoutes,
  addMemberRoutes,
  addOccupancyRoutes,
  addPingRoutes,
  addPrePlanRoutes,
  addReportRoutes,
  addTrainingRoutes,
];

/** The API in memory, behind an axios adapter. The contract suite checks it against the real one. */
export class FakeServer {
  readonly serverUrl = 'https://records.example.org';
  readonly authApi = new FakeAuthApi();
  readonly router = new FakeRouter(this.authApi, { departments: [] });
  interceptor: Interceptor = (_request, forwardRequest) => forwardRequest();

  constructor() {
    ROUTE_GROUPS.forEach((addRoutes) => addRoutes(this.router));
  }

  readonly httpAdapter: AxiosAdapter = (request) =>
    this.interceptor(request, () => this.handleRequest(request));

  /** Processes the next request that matches, and then fails it as a network error. */
  loseNextResponse(method: string, urlPattern: RegExp) {
    const previous = this.interceptor;
    this.interceptor = async (request, forwardRequest) => {
      if (request.method !== method || !urlPattern.test(request.url ?? ''))
        return previous(request, forwardRequest);
      this.interceptor = previous;
      await forwardRequest();
      throw new Error('the response was lost');
    };
  }

  /** Makes each later request take `delayMs` to reach the server. */
  delayRequests(delayMs: number) {
    const previous = this.interceptor;
    this.interceptor = async (request, forwardRequest) => {
      await new Promise((resolve) => setTimeout(resolve, delayMs));
      return previous(request, forwardRequest);
    };
  }

  private async handleRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const buildResponse = (status: number, contentType: string, data: unknown) => ({
      config,
      status,
      statusText: '',
      headers: { 'content-type': contentType },
      data,
    });

    try {
      const body = await this.router.dispatchRequest(config);
      if (config.responseType) return buildResponse(200, 'application/octet-stream', body);
      return buildResponse(
        body === undefined ? 204 : 200,
        'application/json',
        JSON.stringify(body),
      );
    } catch (cause) {
      const error =
        cause instanceof ApiError
          ? cause
          : new ApiError({ status: 500, code: 'internal_error', detail: String(cause) });
      const { status, code, message, fieldErrors } = error;
      const problem: Problem = { status, code, title: code, detail: message, errors: fieldErrors };
      return buildResponse(status, 'application/problem+json', JSON.stringify(problem));
    }
  }
}
