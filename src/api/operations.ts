import type { paths } from './schema';

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The route patterns that have an operation for `Method`. */
export type RouteOf<Method extends HttpMethod> = {
  [Route in keyof paths]: paths[Route][Method] extends object ? Route : never;
}[keyof paths];

type PathPart<Operation> = Operation extends { parameters: { path: infer Path } }
  ? { path: Path }
  : unknown;

type QueryPart<Operation> = Operation extends { parameters: { query?: infer Query } }
  ? { query?: Query }
  : unknown;

type BodyPart<Operation> = Operation extends { requestBody: { content: infer Content } }
  ? { body: Content extends { 'application/json': infer Json } ? Json : FormData }
  : unknown;

type SuccessResponse<Operation> = Operation extends { responses: infer Responses }
  ? Responses[keyof Responses & (200 | 201 | 202 | 204)]
  : never;

type ResponseBody<Response> = Response extends { content: infer Content }
  ? Content[keyof Content]
  : void;

/** The `path`, `query` and `body` that the OpenAPI document declares for an operation. */
export type RequestOf<Method extends HttpMethod, Route extends keyof paths> = PathPart<
  paths[Route][Method]
> &
  QueryPart<paths[Route][Method]> &
  BodyPart<paths[Route][Method]>;

export type ResponseOf<Method extends HttpMethod, Route extends keyof paths> = ResponseBody<
  SuccessResponse<paths[Route][Method]>
>;
