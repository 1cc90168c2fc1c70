/** The types in which the files of `scenes/` declare their screens. */

import type { Page } from '@playwright/test';

import type { ApiClient } from '@/api/client';
import type { Role } from '@/api/schema';

/**
 * A role is that role's login in the demo department. `new_admin` has a department with no
 * records, and `new_user` has no department.
 */
export type SceneUser = Role | 'new_admin' | 'new_user' | 'signed_out';

/**
 * `served` reaches the server, `pending` never gets a response, `aborted` fails as with no signal,
 * `error` gets a 500, `rejected` gets `incident_closed`, `invalid` gets `validation_failed` and
 * `conflict` gets `version_conflict`.
 */
export type RequestOutcome =
  'served' | 'pending' | 'aborted' | 'error' | 'rejected' | 'invalid' | 'conflict';

export type PageAction = (page: Page) => Promise<unknown>;

export interface SceneOptions {
  /** Defaults to `admin`. */
  user?: SceneUser;
  /** Fills the route's `[segments]`; other keys become the query. `client` is the demo admin's. */
  getParams?: (client: ApiClient) => Promise<Record<string, string | number>>;
  /** The outcome of GET requests to a department. Defaults to `served`. */
  reads?: RequestOutcome;
  /** The outcome of other methods. Defaults to `pending`, so that no scene changes the next. */
  writes?: RequestOutcome;
  /** A `JSON.parse` reviver for every response to a GET. */
  reviveResponse?: (key: string, value: unknown) => unknown;
  /** Runs before the app loads. Its `page.route` handlers override `reads` and `writes`. */
  prepare?: PageAction;
  /** Runs once the screen has loaded. */
  act?: PageAction;
  /** The height in pt to which the viewport may grow to fit the content. 0 keeps the device's. */
  maxHeight?: number;
}

export type StateName =
  | 'long'
  | 'loading'
  | 'error'
  | 'offline'
  | 'uncached'
  | 'empty'
  | 'no-results'
  | 'not-found'
  | 'no-permission'
  | 'menu'
  | 'invalid'
  | 'saving'
  | 'save-failed'
  | 'unsaved';

/** One route. Its options are the `content` scene, and the defaults of its other scenes. */
export interface ScreenDeclaration extends SceneOptions {
  /** The path in `src/app`, without groups and `index`. */
  route: string;
  /** Required by the states `invalid`, `saving`, `save-failed` and `unsaved`. */
  form?: {
    submitLabel: string | RegExp;
    /** Makes the form valid and changed. */
    fill?: PageAction;
  };
  states?: StateName[];
  scenes?: Record<string, SceneOptions>;
}

export interface Scene extends SceneOptions {
  /** `domain/screen/scene`: the test's title, and the start of each image's path. */
  id: string;
  route: string;
}
